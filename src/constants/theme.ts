import type { TextStyle } from 'react-native';

const NAVY = '#12263A';
const WHITE = '#FFFFFF';

const LIGHT_COLORS = {
  page: '#FAF3E3',
  card: '#FFFDF7',
  inset: '#F1E9D6',
  text: NAVY,
  textSecondary: '#4C5C6B',
  outline: NAVY,
  shadow: NAVY,
  separator: '#DDD4BE',
  scrim: '#12263A99',
  link: '#1560B0',
  accent: '#FFC933',
  onAccent: NAVY,
  tabBar: NAVY,
  onTabBar: '#FAF3E3',
  fair: '#EEF3B8',
  onFair: NAVY,
  good: '#93D97F',
  onGood: NAVY,
  great: '#16B0A3',
  onGreat: NAVY,
  epic: '#6236C2',
  onEpic: WHITE,
  warning: '#C82A19',
  onWarning: WHITE,
  warningSurface: '#FFE4DC',
  wind: '#1560B0',
  windArea: '#A9D3F5',
  gust: '#5681AD',
  gustArea: '#E6F1FA',
  mapLand: '#EFE6CC',
  mapWater: '#8FD3F2',
};

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  page: '#0B1724',
  card: '#142538',
  inset: '#1F3449',
  text: '#F7F0DF',
  textSecondary: '#A9B9C8',
  outline: '#7189A1',
  shadow: '#7189A1',
  separator: '#2D445B',
  scrim: '#030910B8',
  link: '#7CC6FA',
  accent: '#FFC933',
  onAccent: NAVY,
  tabBar: '#28425D',
  onTabBar: '#F7F0DF',
  fair: '#3F5548',
  onFair: WHITE,
  good: '#35833F',
  onGood: WHITE,
  great: '#1DBBAD',
  onGreat: NAVY,
  epic: '#DCC6FF',
  onEpic: NAVY,
  warning: '#FF7A63',
  onWarning: NAVY,
  warningSurface: '#43222A',
  wind: '#7CC6FA',
  windArea: '#1E548A',
  gust: '#7FA3C6',
  gustArea: '#1A3450',
  mapLand: '#2A3C4A',
  mapWater: '#123F6B',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A sky looks the same in both themes; `scheme` selects the colours that are legible on it. */
export const SKY_STYLES = {
  clear: { color: '#6CC8F0', scheme: 'light' },
  cloudy: { color: '#9CC3D9', scheme: 'light' },
  storm: { color: '#445176', scheme: 'dark' },
  night: { color: '#1F356E', scheme: 'dark' },
} as const;

/** Dark skies dim the landscape: `tint` over `base` gives the sky's colour in `SKY_STYLES`. */
export const SKY_TINTS = {
  storm: { base: '#56658A', tint: '#1B21474D' },
  night: { base: '#2B4A8C', tint: '#101C4A73' },
} as const;

/** Each keeps a contrast of at least 8 with `onAccent`. */
export const AVATAR_COLORS = ['#6CC8F0', '#F6D99A', '#FFB7A8', '#BDC9F2', '#93D97F'] as const;

export const FONT_FAMILIES = {
  bold: 'NationalPark_700Bold',
  extraBold: 'NationalPark_800ExtraBold',
} as const;

/**
 * The accent of a capital such as Ü or Š rises above the titles' line heights, and phones clip
 * text at its padding edge. The margin keeps the layout unchanged.
 */
const ACCENT_CLEARANCE = { paddingTop: 6, marginTop: -6 };

export const TEXT_STYLES = {
  stepper: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 72,
    lineHeight: 76,
    letterSpacing: -0.5,
  },
  display: {
    ...ACCENT_CLEARANCE,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: {
    ...ACCENT_CLEARANCE,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 26,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  heading: { ...ACCENT_CLEARANCE, fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 26 },
  subheading: { ...ACCENT_CLEARANCE, fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 22 },
  metric: { fontSize: 20, lineHeight: 24, fontWeight: '700', letterSpacing: -0.4 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  segment: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  noteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 11, lineHeight: 13, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 10,
  xl: 12,
  xxl: 14,
  gutter: 16,
  section: 24,
} as const;

export const RADII = { label: 6, badge: 8, card: 14, sheet: 28, capsule: 999 } as const;

export const SIZES = {
  outline: 1.5,
  separator: 1,
  shadowOffset: 2,
  iconStroke: 2.2,
  touchTarget: 44,
  field: 48,
  button: 56,
  stepper: 80,
  tabBar: 62,
  maxContentWidth: 600,
} as const;

export const DURATIONS_MS = { short: 140, long: 280 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

/** From this system font scale, side-by-side layouts become columns. */
export const STACKED_FONT_SCALE = 1.3;
