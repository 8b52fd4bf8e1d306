import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";

import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { useBlockUser } from "@/hooks/buddies/useBlocks";
import { useMute } from "@/hooks/messages/useThreadActions";
import type { Profile } from "@/types/profile";

export function DirectThreadMenu({ threadId, partner }: { threadId: string; partner: Profile }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isMuted, setIsMuted } = useMute(threadId);
  const block = useBlockUser();

  return (
    <>
      <IconButton icon={Ellipsis} label="Conversation options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={partner.displayName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: "View profile", icon: UserRound, onPress: () => openMusicianProfile(partner.id) },
          {
            label: isMuted ? "Unmute" : "Mute",
            icon: isMuted ? Bell : BellOff,
            onPress: () => setIsMuted(!isMuted),
          },
          { label: "Block", icon: Ban, isDestructive: true, onPress: () => block.mutate(partner) },
        ]}
      />
    </>
  );
}
