import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../context/SettingsContext.js';
import { computeGeometry } from '../layout/geometry.js';

/** Returns the script's geometry. Unrelated settings, such as the theme, leave it identical. */
export const useScriptGeometry = (scriptId, bottomBarHeight) => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { settings } = useSettings();
  const {
    columnWidthPct,
    lineSpacingPct,
    guideLinePct,
    textAlign,
    mirror,
    flipVertical,
  } = settings;
  const fontSize =
    settings.fontSizeOverride[scriptId] ?? settings.defaultFontSize;
  // Equal on both sides, so that mirrored text also clears the notch.
  const sideInset = Math.max(insets.left, insets.right);

  return useMemo(
    () =>
      computeGeometry(
        { width, height, sideInset, bottomBarHeight },
        {
          columnWidthPct,
          lineSpacingPct,
          guideLinePct,
          textAlign,
          mirror,
          flipVertical,
        },
        fontSize,
      ),
    [
      width,
      height,
      sideInset,
      bottomBarHeight,
      columnWidthPct,
      lineSpacingPct,
      guideLinePct,
      textAlign,
      mirror,
      flipVertical,
      fontSize,
    ],
  );
};
