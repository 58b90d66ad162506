/** Each weight is a separate family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  sans: 'InstrumentSans_400Regular',
  sansMedium: 'InstrumentSans_500Medium',
  sansSemiBold: 'InstrumentSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: fontFamilies.serifMedium, fontSize: 20, lineHeight: 25 },
  prose: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 26 },
  proseSmall: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 23 },
  proseLarge: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 28 },
  proseItalic: { fontFamily: fontFamilies.serifItalic, fontSize: 18, lineHeight: 26 },
  proseItalicSmall: { fontFamily: fontFamilies.serifItalic, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.sansMedium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.sansSemiBold, fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: fontFamilies.sansSemiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/**
 * As in both platforms' own type scales, headings grow less than body text, so that a long word
 * still fits one line. A variant that is not listed has no limit.
 */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.35,
  title: 1.6,
  heading: 1.55,
};
