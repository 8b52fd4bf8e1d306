import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import X from "lucide-react-native/icons/x";
import { useState } from "react";

import { ReportSheet } from "@/components/reports/ReportSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { useBlockUser } from "@/hooks/buddies/useBlocks";
import { useBuddyRelation } from "@/hooks/buddies/useBuddies";
import { useBuddyActions } from "@/hooks/buddies/useBuddyActions";
import type { Profile } from "@/types/profile";

export function MusicianMenu({ profile }: { profile: Profile }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const hasIncomingRequest = useBuddyRelation(profile.id) === "incomingRequest";
  const { decline } = useBuddyActions(profile);
  const block = useBlockUser();

  const actions: MenuAction[] = [
    ...(hasIncomingRequest ? [{ label: "Decline request", icon: X, onPress: decline.mutate }] : []),
    { label: "Report", icon: Flag, onPress: () => setIsReporting(true) },
    { label: "Block", icon: Ban, isDestructive: true, onPress: () => block.mutate(profile) },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={profile.displayName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
      <ReportSheet
        target={isReporting ? { type: "user", id: profile.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
