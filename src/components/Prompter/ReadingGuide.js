import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';

/** A band one line high behind the text, with a pointer beside the column. */
export const ReadingGuide = ({ geometry }) => {
  const styles = useStyles();
  const palette = usePalette();
  const height = geometry.fontSize * geometry.lineSpacing;

  return (
    <View
      testID="reading-guide"
      style={[
        styles.band,
        {
          height,
          top: geometry.guideY - height / 2,
          paddingLeft: geometry.columnLeft - SPACING.lg,
        },
      ]}
    >
      <Svg width={11} height={18}>
        <Path d="M0 0 L11 9 L0 18 Z" fill={palette.ink} />
      </Svg>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    backgroundColor: palette.well,
  },
}));
