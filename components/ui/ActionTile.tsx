import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import { radii } from "@/constants/designTokens";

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
  const isNarrow = useIsNarrow();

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
        variant={isNarrow ? "tab" : "captionStrong"}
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
