/** Line heights stay at 1.5 em or more, or Bangla vowel signs are clipped on Android. */
export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 18 },
  body: { fontSize: 14, lineHeight: 21 },
  large: { fontSize: 16, lineHeight: 24 },
  prose: { fontSize: 17, lineHeight: 29 },
  heading: { fontSize: 18, lineHeight: 27 },
  title: { fontSize: 20, lineHeight: 30 },
  figure: { fontSize: 24, lineHeight: 36 },
  display: { fontSize: 36, lineHeight: 54 },
  clock: { fontSize: 48, lineHeight: 72 },
};

export type TextVariant = keyof typeof TEXT_SIZES;

export const ARABIC_TEXT_SIZE = { fontSize: 26, lineHeight: 62 };

/** One family per weight, because `fontWeight` on a custom font can fall back to the system font on Android. */
export const FONT_FAMILIES = {
  regular: 'NotoSansBengali_400Regular',
  semibold: 'NotoSansBengali_600SemiBold',
  bold: 'NotoSansBengali_700Bold',
  arabic: 'AmiriQuran_400Regular',
};
