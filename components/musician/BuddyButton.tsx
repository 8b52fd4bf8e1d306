import Hourglass from "lucide-react-native/icons/hourglass";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";

import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { useBuddyRelation, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useBuddyActions } from "@/hooks/buddies/useBuddyActions";
import type { Profile } from "@/types/profile";

/** Offers the next step toward being buddies. After that step it shows the state, and opens a menu to undo it. */
export function BuddyButton({ profile }: { profile: Profile }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const relation = useBuddyRelation(profile.id);
  const isLoaded = useIsBuddyListLoaded();
  const { request, accept, cancel, remove } = useBuddyActions(profile);
  const isBuddy = relation === "buddy";
  const undoAction: MenuAction = isBuddy
    ? { label: "Remove buddy", icon: UserMinus, isDestructive: true, onPress: remove.mutate }
    : { label: "Cancel request", icon: X, onPress: cancel.mutate };

  return (
    <>
      {relation === null && (
        <Button
          label="Request buddy"
          isLoading={request.isPending}
          isDisabled={!isLoaded}
          onPress={request.mutate}
        />
      )}
      {relation === "incomingRequest" && (
        <Button label="Accept request" isLoading={accept.isPending} onPress={accept.mutate} />
      )}
      {(isBuddy || relation === "sentRequest") && (
        <Button
          variant="secondary"
          label={isBuddy ? "Buddies" : "Requested"}
          icon={isBuddy ? UserCheck : Hourglass}
          isLoading={cancel.isPending || remove.isPending}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        title={profile.displayName}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[undoAction]}
      />
    </>
  );
}
