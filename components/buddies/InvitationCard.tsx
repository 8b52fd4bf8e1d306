import { MusicianRow } from "@/components/musician/MusicianRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import type { Profile } from "@/types/profile";

type Response = { mutate: () => void; isPending: boolean };

type InvitationCardProps = {
  sender: Profile;
  message: string;
  /** Completes the buttons' labels for screen readers, as in "Accept Priya Nair". */
  subject: string;
  accept: Response;
  decline: Response;
};

/** A buddy request or a shared streak invitation that waits for the user's answer. */
export function InvitationCard({ sender, message, subject, accept, decline }: InvitationCardProps) {
  return (
    <Card variant="featured" paddingVertical="sm">
      <Column>
        <MusicianRow profile={sender} subtitle={message} />
        <Row gap="sm" paddingVertical="xs" hasEqualWidths>
          <Button
            variant="secondary"
            size="small"
            label="Decline"
            aria-label={`Decline ${subject}`}
            isLoading={decline.isPending}
            isDisabled={accept.isPending}
            onPress={decline.mutate}
          />
          <Button
            size="small"
            label="Accept"
            aria-label={`Accept ${subject}`}
            isLoading={accept.isPending}
            isDisabled={decline.isPending}
            onPress={accept.mutate}
          />
        </Row>
      </Column>
    </Card>
  );
}
