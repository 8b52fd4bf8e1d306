import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Profile } from "@/types/profile";

import { Age } from "./Age";

export function NewBuddyRow({ buddy, createdAt }: { buddy: Profile; createdAt: number }) {
  return (
    <Card paddingVertical="md" onPress={() => openMusicianProfile(buddy.id)}>
      <Row gap="md">
        <MusicianAvatar profile={buddy} />
        <Column isFlexible>
          <Text tone="muted">
            You and <Text variant="bodyStrong">{buddy.displayName}</Text> are buddies
          </Text>
          <Text variant="caption" tone="muted">
            <Age instant={createdAt} />
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
