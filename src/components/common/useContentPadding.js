import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../theme/Metrics.js';

/** Returns the padding style that clears the side insets and centres content at `maxWidth`. */
export const useContentPadding = (gutter, maxWidth = MAX_CONTENT_WIDTH) => {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    paddingHorizontal: Math.max(
      left + gutter,
      right + gutter,
      (width - maxWidth) / 2,
    ),
  };
};
