// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
export const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'OpenSans-Regular',
  semiBold: 'OpenSans-SemiBold',
  bold: 'OpenSans-Bold',
};

/** `maxScale` limits the product of the system and in-app text sizes. */
export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.serif, fontSize: 42, lineHeight: 52, maxScale: 1.2},
  title: {fontFamily: FONTS.serif, fontSize: 30, lineHeight: 38, maxScale: 1.3},
  figure: {fontFamily: FONTS.serif, fontSize: 24, lineHeight: 31, maxScale: 1.5},
  heading: {fontFamily: FONTS.serif, fontSize: 21, lineHeight: 28, maxScale: 1.5},
  quote: {fontFamily: FONTS.serif, fontSize: 18, lineHeight: 25},
  lead: {fontFamily: FONTS.regular, fontSize: 18, lineHeight: 26},
  strong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  button: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
