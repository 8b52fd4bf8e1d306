import Flag from "lucide-react-native/icons/flag";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";

import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { useSettings } from "@/hooks/usePracticeLog";
import type { Message } from "@/types/message";
import type { ReportTarget } from "@/types/report";
import { formatMessageTime } from "@/utils/formatThread";

type MessageMenuProps = {
  threadId: string;
  /** Another user's message. The menu is open while this is not null. */
  message: Message | null;
  onClose: () => void;
};

export function MessageMenu({ threadId, message, onClose }: MessageMenuProps) {
  const { timeZone } = useSettings();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function listActions({ id, senderId }: Message): MenuAction[] {
    return [
      { label: "View profile", icon: UserRound, onPress: () => openMusicianProfile(senderId) },
      {
        label: "Report message",
        icon: Flag,
        onPress: () => setReportTarget({ type: "message", id, parentId: threadId }),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        title={message ? `Sent at ${formatMessageTime(message.sentAt, timeZone)}` : undefined}
        isOpen={message !== null}
        onClose={onClose}
        actions={message ? listActions(message) : []}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
