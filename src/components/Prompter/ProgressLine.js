import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { formatClock } from '../../utils/time.js';
import { AppText } from '../common/AppText.js';

const THICKNESS = 3;

export const ProgressLine = ({
  readFraction,
  elapsedSeconds,
  remainingSeconds,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = readFraction * 100;

  return (
    <View style={styles.row}>
      <AppText testID="time-elapsed" variant="help" color="muted" isTabular>
        {formatClock(elapsedSeconds)}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('prompter.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText testID="time-left" variant="help" color="muted" isTabular>
        {t('prompter.timeLeft', { time: formatClock(remainingSeconds) })}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, borderRadius: THICKNESS, backgroundColor: palette.rule },
  fill: {
    height: THICKNESS,
    borderRadius: THICKNESS,
    backgroundColor: palette.ink,
  },
}));
