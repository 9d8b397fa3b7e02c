export const spacing = {tiny: 4, small: 8, gap: 12, card: 16, screen: 20, large: 28};
export const radius = {field: 14, card: 20, pill: 999};
export const sizes = {touchTarget: 44, button: 52};

// Each weight is its own family, named after the font's PostScript name, which both platforms resolve.
export const fontFamilies = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semibold: 'DMSans-SemiBold',
  bold: 'DMSans-Bold',
  mono: 'DMMono-Medium',
};

export const typography = {
  screenTitle: {fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34},
  headline: {fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28},
  headerTitle: {fontFamily: fontFamilies.semibold, fontSize: 19, lineHeight: 24},
  cardTitle: {fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22},
  input: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22},
  button: {fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21},
  sectionTitle: {fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16},
};

// How far text follows the phone's font scale. Larger variants grow less, so that their words still fit on a line.
export const MAX_FONT_SCALE = 2;
export const MAX_FONT_SCALE_BY_VARIANT = {
  screenTitle: 1.3,
  headline: 1.5,
  headerTitle: 1.7,
  cardTitle: 1.8,
  button: 1.6,
};

export const APPLICATION_TYPE_ICONS = {
  toxin: 'needle',
  filler: 'water-outline',
  biostimulator: 'sprout-outline',
  skinbooster: 'shimmer',
  technology: 'flash-outline',
  other: 'dots-horizontal',
};
