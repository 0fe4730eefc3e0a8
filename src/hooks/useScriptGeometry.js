import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../context/SettingsContext.js';
import { computeGeometry } from '../layout/geometry.js';

/** Returns the geometry of a script for the current screen and settings. */
export const useScriptGeometry = (scriptId, bottomBarHeight) => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { settings } = useSettings();
  const fontSize =
    settings.fontSizeOverride[scriptId] ?? settings.defaultFontSize;
  // Equal on both sides, so that mirrored text also clears the notch.
  const sideInset = Math.max(insets.left, insets.right);

  return useMemo(
    () =>
      computeGeometry(
        { width, height, sideInset, bottomBarHeight },
        settings,
        fontSize,
      ),
    [width, height, sideInset, bottomBarHeight, settings, fontSize],
  );
};
