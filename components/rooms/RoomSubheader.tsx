import DoorClosed from "lucide-react-native/icons/door-closed";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { ReportSheet } from "@/components/reports/ReportSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes, spacing } from "@/constants/designTokens";
import { useStores } from "@/context/StoresContext";
import { useCloseRoom } from "@/hooks/rooms/useRoomActions";
import type { ReportTarget } from "@/types/report";
import type { Room } from "@/types/room";
import { formatOccupancy } from "@/utils/formatRoom";
import { joinDetails } from "@/utils/labels";

import { RoomFormSheet } from "./RoomFormSheet";

/** The topic, the occupancy and the room's menu. */
export function RoomSubheader({ room, isReadOnly }: { room: Room; isReadOnly: boolean }) {
  const { uid } = useStores();
  const close = useCloseRoom(room.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const actions: MenuAction[] =
    room.hostId === uid
      ? [
          { label: "Rename room", icon: Pencil, onPress: () => setIsFormOpen(true) },
          { label: "Close room", icon: DoorClosed, isDestructive: true, onPress: () => close.mutate() },
        ]
      : [{ label: "Report room", icon: Flag, onPress: () => setReportTarget({ type: "room", id: room.id }) }];

  return (
    <>
      <Row style={styles.row}>
        <Text variant="caption" tone="muted" align="center" numberOfLines={2} isFlexible>
          {joinDetails(formatOccupancy(room), room.topic)}
        </Text>
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label="Room options"
          isDisabled={isReadOnly}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={room.name}
        actions={actions}
      />
      <RoomFormSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} room={room} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The left padding mirrors the button, which keeps the text centered.
  row: {
    paddingLeft: controlSizes.touchTarget - spacing.sm,
    marginRight: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
