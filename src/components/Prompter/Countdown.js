import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { clampToRange } from '../../utils/range.js';
import { AppText } from '../common/AppText.js';
import { useAnnouncement } from '../common/useAnnouncement.js';

const DIAMETER = 128;

/** Sits on the roomier side of the guide, so the first line to read stays visible. */
export const Countdown = ({ seconds, geometry }) => {
  const styles = useStyles();
  useAnnouncement(String(seconds));
  const { guideY, height, fontSize, visibleTop, visibleBottom } = geometry;
  const preferredTop =
    guideY < height / 2 ? guideY + fontSize : guideY - fontSize - DIAMETER;
  const top = clampToRange(preferredTop, {
    min: visibleTop,
    max: visibleBottom - DIAMETER,
  });

  return (
    <View testID="countdown" role="timer" style={[styles.circle, { top }]}>
      <AppText
        variant="display"
        color="panel"
        isTabular
        allowFontScaling={false}
      >
        {seconds}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: SPACING.xxs,
    borderColor: palette.scriptBackground,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.ink,
  },
}));
