const PHONE_GUTTER = 20;
const WIDE_GUTTER_RATIO = 0.05;

/**
 * Returns the dimensions of the script column on a screen, in dp.
 * @param {{ width: number, height: number, sideInset: number }} screen
 */
export const computeGeometry = (
  { width, height, sideInset },
  settings,
  fontSize,
) => {
  const gutter = Math.max(PHONE_GUTTER + sideInset, width * WIDE_GUTTER_RATIO);
  const columnWidth = Math.round(
    ((width - 2 * gutter) * settings.columnWidthPct) / 100,
  );
  return {
    width,
    height,
    fontSize,
    columnWidth,
    columnLeft: (width - columnWidth) / 2,
    guideY: (height * settings.guideLinePct) / 100,
    lineSpacing: settings.lineSpacingPct / 100,
    isCentered: settings.textAlign === 'center',
    isMirrored: settings.mirror,
    isFlipped: settings.flipVertical,
  };
};
