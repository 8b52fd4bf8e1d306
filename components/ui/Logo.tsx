import { useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { colors } from "@/constants/designTokens";

// The geometry of assets/logo.svg, around the origin.
const FERMATA_ARC = "M-35 18C-35-3-20-17 0-17S35-3 35 18H30.6C29 1 17-8.5 0-8.5S-29 1-30.6 18Z";
const DISC_RADIUS = 72;
const HALO_RADIUS = 124;

type LogoProps = {
  /** The full width, including the halo. */
  size: number;
  hasHalo?: boolean;
};

export function Logo({ size, hasHalo }: LogoProps) {
  const gradientId = useId();
  const extent = hasHalo ? HALO_RADIUS : DISC_RADIUS + 1;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}>
        {hasHalo && (
          <>
            <Defs>
              <RadialGradient id={gradientId}>
                <Stop offset="0.5" stopColor={colors.accent} stopOpacity={0.14} />
                <Stop offset="0.75" stopColor={colors.accent} stopOpacity={0.04} />
                <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle r={HALO_RADIUS} fill={`url(#${gradientId})`} />
            <Circle r={112} fill="none" stroke={colors.accent} strokeOpacity={0.08} />
            <Circle r={92} fill="none" stroke={colors.cardBorder} />
          </>
        )}
        <Circle r={DISC_RADIUS} fill={colors.accentFill} stroke={colors.featuredBorder} />
        <Path d={FERMATA_ARC} fill={colors.accent} />
        <Circle cy={11.5} r={6.6} fill={colors.accent} />
      </Svg>
    </View>
  );
}
