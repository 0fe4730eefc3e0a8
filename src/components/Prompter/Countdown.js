import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { AppText } from '../common/AppText.js';
import { useAnnouncement } from '../common/useAnnouncement.js';

const DIAMETER = 168;

export const Countdown = ({ seconds }) => {
  const styles = useStyles();
  useAnnouncement(String(seconds));
  return (
    <View testID="countdown" role="timer" style={styles.circle}>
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
    margin: 'auto',
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.ink,
  },
}));
