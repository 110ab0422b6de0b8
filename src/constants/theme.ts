import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  brand: '#A0152D',
  brandDark: '#80011A',
  brandDeep: '#4A0010',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#F6D9DE',
  onBrandFill: 'rgba(255, 255, 255, 0.16)',
  onBrandShade: 'rgba(40, 0, 8, 0.45)',
  accent: '#FFB21E',
  text: '#1A1A2E',
  textSecondary: '#4B5565',
  textTertiary: '#626B7B',
  outline: '#8A93A3',
  outlineSubtle: '#C9D0DB',
  background: '#F0F4F7',
  surface: '#FFFFFF',
  fill: '#F2F3F7',
  divider: '#E5E7EB',
  skeleton: '#E4E8EF',
  inverse: '#1A1A2E',
  inverseRaised: '#2C2C46',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#D5D8E3',
  viewerBackground: '#D9DFE7',
  kakao: '#FEE500',
  scrim: 'rgba(16, 16, 30, 0.56)',
  transparent: 'transparent',
  success: '#0A6B47',
  info: '#1D4ED8',
  warning: '#754C00',
  error: '#B93C00',
} as const;
export type ColorName = keyof typeof colors;

/** Each pair has a contrast ratio of at least 4.5. Crimson (`brand`, `crane`) never marks a status. */
export const tones = {
  success: { foreground: colors.success, background: '#DFF5EA' },
  info: { foreground: colors.info, background: '#E4EDFF' },
  warning: { foreground: colors.warning, background: '#FFF2C2' },
  error: { foreground: colors.error, background: '#FFEDE0' },
  neutral: { foreground: colors.textSecondary, background: '#EAEDF2' },
  brand: { foreground: colors.brand, background: '#FDE3E8' },
  onBrand: { foreground: colors.onBrand, background: colors.onBrandFill },
  excavator: { foreground: '#8A5200', background: '#FFEFC7' },
  aerial: { foreground: '#1D4ED8', background: '#DCEAFF' },
  crane: { foreground: '#A0152D', background: '#FDE3E8' },
  forklift: { foreground: '#0A6B47', background: '#D8F3E5' },
  dump: { foreground: '#086577', background: '#D5F1F6' },
  other: { foreground: '#5B3CC4', background: '#EAE4FF' },
} as const;
export type Tone = keyof typeof tones;

/** The family selects the weight: Android ignores or synthesises `fontWeight` for a bundled font file. */
export const fonts = {
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  value: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  counter: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;

export const sizes = { touchTarget: 48, button: 56, field: 60, header: 56 } as const;

export const iconSizes = { badge: 15, small: 18, medium: 22, large: 25 } as const;

export const radii = { badge: 8, field: 12, button: 14, card: 16, sheet: 24, chip: 24, full: 999 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(26, 26, 46, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(26, 26, 46, 0.16)' },
  sheet: { boxShadow: '0 -8px 24px rgba(26, 26, 46, 0.14)' },
} as const satisfies Record<string, ViewStyle>;

/** In milliseconds. */
export const durations = {
  transition: 250,
  sheet: 400,
  skeleton: 1200,
  snackbar: 4000,
  snackbarWithAction: 8000,
} as const;
