const PHONE_GUTTER = 20;
const WIDE_GUTTER_RATIO = 0.05;

/**
 * Returns the dimensions of the script column on a screen, in dp.
 * @param {{ width: number, height: number, sideInset: number, bottomBarHeight: number }} screen
 */
export const computeGeometry = (
  { width, height, sideInset, bottomBarHeight },
  settings,
  fontSize,
) => {
  const gutter = Math.max(PHONE_GUTTER + sideInset, width * WIDE_GUTTER_RATIO);
  const columnWidth = Math.round(
    ((width - 2 * gutter) * settings.columnWidthPct) / 100,
  );
  const lineSpacing = settings.lineSpacingPct / 100;
  const guideY = (height * settings.guideLinePct) / 100;
  // The bottom bar does not flip, so it covers the top of a vertically flipped script.
  const visibleTop = settings.flipVertical ? bottomBarHeight : 0;
  return {
    width,
    height,
    fontSize,
    columnWidth,
    columnLeft: (width - columnWidth) / 2,
    visibleTop,
    visibleBottom: visibleTop + height - bottomBarHeight,
    guideY: Math.max(guideY, visibleTop + (fontSize * lineSpacing) / 2),
    lineSpacing,
    isCentered: settings.textAlign === 'center',
    isMirrored: settings.mirror,
    isFlipped: settings.flipVertical,
  };
};

export const isSameGeometry = (a, b) =>
  Object.keys(a).every(key => a[key] === b[key]);
