import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii } from "@/constants/designTokens";

/** Below this window width, "Metronome" at 12 points does not fit a row of four tiles. */
const NARROW_WINDOW_WIDTH = 360;

type ActionTileProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Colors the label gold, as for a running metronome. */
  isActive?: boolean;
  /** When given, the tile is a radio button, as in the mood picker. */
  isSelected?: boolean;
  "aria-label"?: string;
};

export function ActionTile({
  icon,
  label,
  onPress,
  isActive,
  isSelected,
  "aria-label": ariaLabel = label,
}: ActionTileProps) {
  const { width } = useWindowDimensions();

  return (
    <Card
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={ariaLabel}
      aria-checked={isSelected}
      variant={isSelected ? "featured" : "tile"}
      gap="xs"
      paddingVertical="md"
      onPress={onPress}
      style={styles.tile}
    >
      <Icon icon={icon} tone={isSelected === false ? "muted" : "accent"} />
      <Text
        variant={width < NARROW_WINDOW_WIDTH ? "tab" : "captionStrong"}
        tone={isActive ? "accent" : "default"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: 0, borderRadius: radii.control },
});
