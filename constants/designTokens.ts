import type { TextStyle } from "react-native";

export const colors = {
  transparent: "transparent",
  background: "#000000",
  card: "#0a0a0c",
  tile: "#101012",
  inset: "#141416",
  sheet: "#0d0d0f",
  raised: "#1c1c1e",
  scrim: "rgba(0, 0, 0, 0.64)",

  accent: "#d4af37",
  accentLight: "#f0d878",
  accentDim: "#6f5c21",
  accentFill: "#232016",
  cardBorder: "rgba(212, 175, 55, 0.15)",
  featuredBorder: "rgba(212, 175, 55, 0.35)",
  buttonBorder: "rgba(212, 175, 55, 0.48)",
  focusBorder: "rgba(212, 175, 55, 0.88)",

  text: "#f5f5f5",
  textMuted: "#a3a3a3",
  textFaint: "#969696",
  textOnAccent: "#0a0a0a",
  border: "#404040",
  divider: "#262626",

  live: "#4ade80",
  liveBorder: "rgba(74, 222, 128, 0.6)",
  inTune: "#86efac",
  inTuneFill: "rgba(134, 239, 172, 0.12)",
  danger: "#f87171",
  dangerFill: "#221213",
  dangerBorder: "rgba(248, 113, 113, 0.4)",

  ownBubble: "#302c1c",
  otherBubble: "#18181b",
} as const;

export const avatarTints = ["#3a271f", "#36232b", "#2e2640", "#20332c", "#3a2f1b", "#232b3a"] as const;

/** Foreground colors of text and icons. */
export const tones = {
  default: colors.text,
  muted: colors.textMuted,
  faint: colors.textFaint,
  accent: colors.accent,
  onAccent: colors.textOnAccent,
  live: colors.live,
  inTune: colors.inTune,
  danger: colors.danger,
} as const;
export type Tone = keyof typeof tones;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;
export type Spacing = keyof typeof spacing;

export const layout = { screenPadding: 18, cardPadding: 16, cardGap: 12 } as const;

export const radii = { bar: 5, inner: 10, control: 12, card: 14, bubble: 18, sheet: 22, full: 999 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const controlSizes = {
  touchTarget: 44,
  pill: 36,
  field: 50,
  multilineField: 88,
  multilineFieldMax: 180,
  header: 52,
  liveDot: 13,
  countBadge: 18,
  messageMaxWidth: 288,
  dialogMaxWidth: 340,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;
export type IconSize = keyof typeof iconSizes;
export const ICON_STROKE_WIDTH = 1.75;

export const discSizes = { sm: 36, md: 44, lg: 56, xl: 76 } as const;
export type DiscSize = keyof typeof discSizes;

export const avatarSizes = { xs: 30, sm: 38, md: 44, lg: 52, xl: 76, xxl: 104 } as const;
export type AvatarSize = keyof typeof avatarSizes;

export const opacities = { pressed: 0.8, disabled: 0.45 } as const;

export const motion = {
  pressScale: 0.97,
  pressMs: 100,
  transitionMs: 200,
  ringMs: 600,
  pulseMs: 900,
} as const;

/** The top glow's ellipse, as fractions of the screen's width and height. */
export const glow = { opacity: 0.26, centerY: -0.04, radiusX: 0.72, radiusY: 0.4 } as const;

export const SERIF_FONT_FAMILY = "Newsreader_500Medium";
export const MAX_FONT_SCALE = 1.35;

const serif: TextStyle = { fontFamily: SERIF_FONT_FAMILY };
const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const textVariants = {
  tunerNote: { ...serif, fontSize: 124, lineHeight: 140 },
  display: { ...serif, fontSize: 44, lineHeight: 54 },
  title: { ...serif, fontSize: 30, lineHeight: 38 },
  subtitle: { ...serif, fontSize: 26, lineHeight: 32 },
  cardTitle: { ...serif, fontSize: 21, lineHeight: 27 },
  quote: { ...serif, fontSize: 20, lineHeight: 27 },
  pieceName: { ...serif, fontSize: 17, lineHeight: 23 },

  header: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  button: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  input: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  supporting: { fontSize: 14, lineHeight: 20 },
  supportingStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: { fontSize: 11, lineHeight: 15, fontWeight: "700", letterSpacing: 0.9, textTransform: "uppercase" },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: "600" },

  timer: { ...tabular, fontSize: 68, lineHeight: 78, fontWeight: "300" },
  timerSmall: { ...tabular, fontSize: 54, lineHeight: 62, fontWeight: "300" },
  statLarge: { ...tabular, fontSize: 30, lineHeight: 36, fontWeight: "600" },
  stat: { ...tabular, fontSize: 21, lineHeight: 26, fontWeight: "600" },
  numeral: { ...tabular, fontSize: 17, lineHeight: 22, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;
