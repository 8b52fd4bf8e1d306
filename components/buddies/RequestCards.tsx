import { MusicianRow } from "@/components/musician/MusicianRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useBuddyActions } from "@/hooks/buddies/useBuddyActions";
import type { Profile } from "@/types/profile";

import { InvitationCard } from "./InvitationCard";

export function IncomingRequestCard({ profile }: { profile: Profile }) {
  const { accept, decline } = useBuddyActions(profile);
  return (
    <InvitationCard
      sender={profile}
      message="Would like to be buddies"
      subject={profile.displayName}
      accept={accept}
      decline={decline}
    />
  );
}

export function SentRequestCard({ profile }: { profile: Profile }) {
  const { cancel } = useBuddyActions(profile);
  return (
    <Card paddingVertical="xs">
      <MusicianRow
        profile={profile}
        trailing={
          <Button
            variant="text"
            tone="muted"
            label="Cancel"
            aria-label={`Cancel request to ${profile.displayName}`}
            isLoading={cancel.isPending}
            onPress={cancel.mutate}
          />
        }
      />
    </Card>
  );
}
