// Each weight is its own family: with `fontWeight`, Android falls back to the system font.
export const FONT_FAMILY = {
  regular: 'PretendardJP-Regular',
  bold: 'PretendardJP-Bold',
};

const { regular, bold } = FONT_FAMILY;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 72, lineHeight: 88 },
  headline: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  title: {
    fontFamily: bold,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  field: { fontFamily: regular, fontSize: 15 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  help: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
