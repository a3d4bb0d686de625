import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0A0F',
  surface: '#14131A',
  surfaceRaised: '#1C1B23',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  transparent: 'rgba(0, 0, 0, 0)',

  accent: '#E6B47A',
  accentBorder: 'rgba(230, 180, 122, 0.3)',
  accentHighlight: 'rgba(230, 180, 122, 0.22)',
  accentTint: 'rgba(230, 180, 122, 0.08)',
  accentTransparent: 'rgba(230, 180, 122, 0)',
  accentMuted: '#7A6044',

  textPrimary: '#F0EDE8',
  textSecondary: '#BFB8AB',
  textTertiary: '#948C7C',

  danger: '#E68080',
  dangerBorder: 'rgba(230, 128, 128, 0.35)',
  dangerTint: 'rgba(230, 128, 128, 0.08)',
  info: '#BFDDEE',
  infoSurface: '#1D2630',

  paper: '#EFE7D6',
  paperLine: '#DAD0BA',
  paperTransparent: 'rgba(239, 231, 214, 0)',
  ink: '#2B2F4C',
  imageBackdrop: '#211C16',
  white: '#FFFFFF',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  accentCard: ['#2B221B', '#161315'],
  footerFade: ['rgba(10, 10, 15, 0)', colors.background],
} as const;

/** For mood scores −2 to 2. A low mood is not an error, so there is no red. */
export const moodColors = ['#9C8CC4', '#86BDDC', '#BFB8AB', '#9DCCB3', '#F0C890'] as const;

export function getMoodColor(moodScore: number): string {
  return moodColors[moodScore + 2] ?? colors.textSecondary;
}

export const fonts = {
  serif: 'CormorantGaramond_600SemiBold',
  serifItalic: 'CormorantGaramond_500Medium_Italic',
  sans: 'DMSans_400Regular',
  sansStrong: 'DMSans_600SemiBold',
  handwriting: 'Caveat_500Medium',
} as const;

// Cormorant's default figures make "11" read as "II", and its "f" overhangs the measured width.
const serifBase: TextStyle = {
  fontVariant: ['lining-nums'],
  paddingHorizontal: 6,
  marginHorizontal: -6,
};

export const textVariants = {
  display: { ...serifBase, fontFamily: fonts.serif, fontSize: 42, lineHeight: 46 },
  title: { ...serifBase, fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  heading: { ...serifBase, fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  question: { ...serifBase, fontFamily: fonts.serifItalic, fontSize: 24, lineHeight: 30 },
  quote: { ...serifBase, fontFamily: fonts.serifItalic, fontSize: 19, lineHeight: 25 },
  bodyLarge: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 23 },
  bodySmall: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.sansStrong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Above this scale, layouts stack, and the text of bars, grids and charts stops growing. */
export const LARGE_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { sm: 6, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const sizes = { screenPadding: 24, button: 52, touchTarget: 44 } as const;
export const durationsMs = { fast: 150, normal: 250, slow: 400, pulse: 1200 } as const;
