export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 6, thumbnail: 10, control: 12, card: 16, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 44,
  // 640 of content between two tablet margins.
  contentMaxWidth: 688,
  paneWidth: 392,
  dialogWidth: 480,
  floatingClearance: 76,
};

// Each weight is its own family: Android resolves `fontWeight` only for system fonts.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  titleLarge: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20, letterSpacing: 0 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
};

export const lightShadows = {
  card: { boxShadow: '0 2px 6px rgba(54, 61, 78, 0.04)' },
  segment: { boxShadow: '0 1px 3px rgba(54, 61, 78, 0.16)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 80, 200, 0.26)' },
};

export const darkShadows = { card: {}, segment: {}, floating: lightShadows.floating };
