export const fonts = {
  regular: "Barlow_400Regular",
  medium: "Barlow_500Medium",
  semiBold: "Barlow_600SemiBold",
  condensed: "BarlowCondensed_700Bold",
  brand: "BarlowCondensed_700Bold_Italic",
};

export const typography = {
  display: { fontFamily: fonts.condensed, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: fonts.condensed, fontSize: 24, lineHeight: 28 },
  subtitle: { fontFamily: fonts.condensed, fontSize: 20, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};
