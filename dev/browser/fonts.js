const FONT_FAMILIES = ['PretendardJP-Regular', 'PretendardJP-Bold'];

/** Loads the bundled fonts under the family names that they have on a phone. */
export const loadFonts = () =>
  Promise.all(
    FONT_FAMILIES.map(async family => {
      const fontFace = new FontFace(family, `url(/fonts/${family}.otf)`);
      document.fonts.add(await fontFace.load());
    }),
  );
