/** The design tokens. Tailwind's theme is built from this file; components read it for props. */

export const colors = {
  transparent: 'transparent',
  background: '#0A0A0C',
  surface: '#131218',
  surfaceRaised: '#1A1822',
  surfacePressed: '#24212E',
  accentSurface: '#292319',
  placeholder: '#2B2A30',
  border: '#FFFFFF1A',
  borderStrong: '#6E6878',
  overlay: '#0A0A0CD6',
  overlayLight: '#0A0A0CA8',
  backdrop: '#000000B8',
  onSurface: '#F4EFE7',
  onSurfaceVariant: '#C4BEB5',
  onSurfaceMuted: '#9D978F',
  accent: '#CBA862',
  accentLight: '#E6C88B',
  accentDark: '#B8923F',
  success: '#84CF9F',
  warning: '#F2BC66',
  danger: '#F4937F',
  dangerFill: '#B23A28',
  onDangerFill: '#FFFFFF',
  indigo: '#1B1640',
  location: '#4C8DF6',
  orange: '#F4A261',
  rose: '#F4879F',
  violet: '#BBA3F7',
  green: '#93D28C',
  teal: '#62D0D2',
  blue: '#8FB6FA',
} as const;

export type ColorName = keyof typeof colors;

/** Returns an opaque token color with the given `opacity`, from 0 to 1. */
export function getTint(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[color]}${alpha.toString(16).padStart(2, '0')}`;
}

/** A weight is selected by family name, because Android does not map `fontWeight` to a file. */
export const fontFamilies = {
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  serifSemibold: 'Lora_600SemiBold',
  sans: 'Onest_400Regular',
  sansMedium: 'Onest_500Medium',
  sansSemibold: 'Onest_600SemiBold',
} as const;

const { serif, serifItalic, serifSemibold, sans, sansMedium, sansSemibold } = fontFamilies;

export const typography = {
  numeral: { fontFamily: serifSemibold, fontSize: 44, lineHeight: 48 },
  display: { fontFamily: serifSemibold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  heading1: { fontFamily: serifSemibold, fontSize: 28, lineHeight: 34 },
  heading2: { fontFamily: serifSemibold, fontSize: 22, lineHeight: 28 },
  heading3: { fontFamily: serifSemibold, fontSize: 17, lineHeight: 22 },
  heading4: { fontFamily: serifSemibold, fontSize: 15, lineHeight: 20 },
  article: { fontFamily: serif, fontSize: 17, lineHeight: 27 },
  lead: { fontFamily: serifItalic, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: sansSemibold, fontSize: 16, lineHeight: 20 },
  buttonCompact: { fontFamily: sansSemibold, fontSize: 14, lineHeight: 18 },
  input: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: sans, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: sansMedium, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  smallMedium: { fontFamily: sansMedium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: sansSemibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: sansMedium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: sansSemibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export const radii = { tag: 6, tile: 12, control: 16, thumbnail: 18, group: 20, card: 28 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 60,
  navigationBar: 56,
  screenMargin: 20,
  floatingMargin: 16,
  /** Screens narrower than this use the compact layouts. */
  regularScreenWidth: 375,
} as const;

export const iconSizes = {
  tiny: 12,
  small: 14,
  compact: 16,
  regular: 20,
  large: 24,
  huge: 32,
  rating: 38,
} as const;

export const motion = {
  pressMs: 120,
  selectionMs: 200,
  enterMs: 320,
  exitMs: 240,
  sceneFadeMs: 400,
  skeletonSweepMs: 1400,
  spring: { damping: 22, stiffness: 240, mass: 1 },
} as const;

/** Text over a picture or in a bar of fixed height grows less, so that it covers no content. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;
