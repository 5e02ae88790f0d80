export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, sheet: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  /** Text columns stop growing at this width. */
  readableWidth: 680,
  /** From this window width on, lists show their detail beside them. */
  wideLayoutWidth: 720,
  sidePanelWidth: 380,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(10, 20, 28, 0.08)',
  floating: '0px 2px 8px rgba(10, 20, 28, 0.2)',
} as const;

/** Each weight is its own family: Android does not pick a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  readoutLarge: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 46 },
  readout: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;
