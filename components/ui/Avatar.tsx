import { Image, type ImageSource } from "expo-image";
import { StyleSheet, View } from "react-native";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { LiveDot } from "@/components/ui/LiveDot";
import { Text } from "@/components/ui/Text";
import {
  avatarSizes,
  avatarTints,
  borderWidths,
  colors,
  motion,
  radii,
  type AvatarSize,
} from "@/constants/designTokens";

const INITIAL_SIZE_RATIO = 0.4;

export type AvatarProps = {
  /** Selects the tint, so a person keeps one color on every screen. */
  id: string;
  name: string;
  source?: ImageSource | null;
  size?: AvatarSize;
  isLive?: boolean;
};

function getInitial(name: string): string {
  const [firstGrapheme = ""] = splitGraphemes(name.trim());
  return firstGrapheme.toUpperCase();
}

function getTint(id: string) {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTints[checksum % avatarTints.length];
}

/** Decorative: the adjacent name or the parent's label identifies the person. */
export function Avatar({ id, name, source, size = "md", isLive }: AvatarProps) {
  const diameter = avatarSizes[size];

  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <View style={[styles.disc, isLive && styles.liveDisc, { backgroundColor: getTint(id) }]}>
        {/* The initial stays beneath the image, so it shows while the image loads and if loading fails. */}
        <Text
          variant="bodyStrong"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: diameter * INITIAL_SIZE_RATIO, lineHeight: diameter / 2 }]}
        >
          {getInitial(name)}
        </Text>
        {source && (
          <Image
            source={source}
            recyclingKey={id}
            transition={motion.transitionMs}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {isLive && <LiveDot style={styles.liveDot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.featuredBorder,
  },
  liveDisc: { borderColor: colors.liveBorder },
  initial: { color: colors.accentLight },
  liveDot: { position: "absolute", right: -borderWidths.thin, bottom: -borderWidths.thin },
});
