import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { useStores } from "@/context/StoresContext";
import { isRoomFull } from "@/domain/rooms";
import type { LiveParticipant } from "@/hooks/rooms/useParticipants";
import { useRemoveParticipant } from "@/hooks/rooms/useRoomActions";
import type { Participant, Room } from "@/types/room";

import { ParticipantTile } from "./ParticipantTile";

type ParticipantGridProps = { room: Room; participants: LiveParticipant[]; isReadOnly: boolean };

export function ParticipantGrid({ room, participants, isReadOnly }: ParticipantGridProps) {
  const { uid } = useStores();
  const remove = useRemoveParticipant(room.id);
  const [selectedProfile, setSelectedProfile] = useState<Participant | null>(null);

  function listActions(profile: Participant): MenuAction[] {
    const viewAction = {
      label: "View profile",
      icon: UserRound,
      onPress: () => openMusicianProfile(profile.id),
    };
    const removeAction = {
      label: "Remove from room",
      icon: UserRoundX,
      isDestructive: true,
      onPress: () => remove.mutate(profile),
    };
    return room.hostId === uid && !isReadOnly ? [viewAction, removeAction] : [viewAction];
  }

  return (
    <>
      <ScrollView
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        style={styles.scroll}
        contentContainerStyle={styles.grid}
      >
        {participants.map((participant) => (
          <View key={participant.profile.id} style={styles.cell}>
            <ParticipantTile
              participant={participant}
              onPress={participant.isOwn ? undefined : () => setSelectedProfile(participant.profile)}
            />
          </View>
        ))}
        {participants.length === 1 && !isRoomFull(room) && (
          <View style={styles.cell}>
            <Card variant="dashed" style={styles.openSeat}>
              <Column gap="sm" align="center">
                <Icon icon={UsersRound} size="lg" tone="faint" />
                <Text variant="supporting" tone="muted" align="center">
                  Go ahead and start. Others can join any time.
                </Text>
              </Column>
            </Card>
          </View>
        )}
      </ScrollView>
      <ActionSheet
        isOpen={selectedProfile !== null}
        onClose={() => setSelectedProfile(null)}
        title={selectedProfile?.displayName}
        actions={selectedProfile ? listActions(selectedProfile) : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, marginHorizontal: -spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "50%", paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  openSeat: { flexGrow: 1, justifyContent: "center" },
});
