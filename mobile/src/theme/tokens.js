/** Colours that are the same in both themes. */
const FIXED_COLORS = {
  textOnPlayer: '#16131F',
  switchThumb: '#FFFFFF',
  switchTrack: '#8A869E',
  passageHighlight: 'rgba(242, 182, 60, 0.38)',
};

export const darkColors = {
  ...FIXED_COLORS,
  background: '#16131F',
  surface: '#252031',
  surfaceInset: '#0F0D16',
  border: '#3D3550',
  scrim: 'rgba(8, 6, 14, 0.66)',
  textPrimary: '#F3F1F8',
  textSecondary: '#ABA7C0',
  primary: '#45AEB5',
  primarySubtle: '#15323A',
  textOnPrimary: '#04171A',
  highlight: '#F2B63C',
  proBackdrop: '#45317A',
  success: '#3CC58C',
  warning: '#F2A44A',
  danger: '#F2766F',
};

export const lightColors = {
  ...FIXED_COLORS,
  background: '#F6F5FA',
  surface: '#FFFFFF',
  surfaceInset: '#EAE8F1',
  border: '#DCD9E7',
  scrim: 'rgba(23, 20, 31, 0.45)',
  textPrimary: '#17141F',
  textSecondary: '#524E68',
  primary: '#156C76',
  primarySubtle: '#E1F0F2',
  textOnPrimary: '#FFFFFF',
  highlight: '#875E08',
  proBackdrop: '#DCD0FA',
  success: '#0F704C',
  warning: '#9A4A08',
  danger: '#B82A25',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, screen: 20 };

export const radii = { thumbnail: 12, input: 14, card: 18, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, button: 54, tabBar: 66 };

export const shadows = { floating: '0 6px 18px rgba(10, 8, 20, 0.18)' };

export const fonts = {
  numeral: 'Poppins_700Bold',
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const MAX_FONT_SCALE = 2;

export const typography = {
  screenTitle: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 34 },
  sectionTitle: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 26 },
  numeral: { fontFamily: fonts.numeral, fontSize: 22, lineHeight: 30 },
  answer: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
};
