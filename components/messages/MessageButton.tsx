import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";

import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/context/DialogContext";
import { useToast } from "@/context/ToastContext";
import { useBuddyRelation, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useBuddyActions } from "@/hooks/buddies/useBuddyActions";
import { useOpenDirectThread } from "@/hooks/messages/useThreadActions";
import type { Profile } from "@/types/profile";
import { getFirstName } from "@/utils/labels";

/** Opens the thread with a buddy. For anyone else it explains why not, and offers the next step. */
export function MessageButton({ profile }: { profile: Profile }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const relation = useBuddyRelation(profile.id);
  const isLoaded = useIsBuddyListLoaded();
  const { request, accept } = useBuddyActions(profile);
  const open = useOpenDirectThread(({ threadId }) => router.push(`/threads/${threadId}`));
  const firstName = getFirstName(profile.displayName);

  async function handlePress(): Promise<void> {
    if (relation === "buddy") return open.mutate(profile.id);
    if (relation === "sentRequest")
      return showToast(`You can write to ${firstName} once they accept your request.`);
    const isIncoming = relation === "incomingRequest";
    const isConfirmed = await confirm({
      title: "Messages are for buddies",
      message: isIncoming
        ? `Accept ${firstName}’s request, and you can write to each other.`
        : `Send ${firstName} a buddy request. Once they accept, you can write to each other.`,
      confirmLabel: isIncoming ? "Accept" : "Send request",
      cancelLabel: "Not now",
    });
    if (isConfirmed) (isIncoming ? accept : request).mutate();
  }

  return (
    <Button
      variant={relation === "buddy" ? "primary" : "secondary"}
      label="Message"
      icon={MessageCircle}
      isLoading={open.isPending || request.isPending || accept.isPending}
      isDisabled={!isLoaded}
      onPress={() => void handlePress()}
    />
  );
}
