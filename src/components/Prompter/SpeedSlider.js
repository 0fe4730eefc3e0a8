import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETTING_RANGES } from '../../constants/settings.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppText } from '../common/AppText.js';

const { min, max, step } = SETTING_RANGES.defaultSpeedWpm;

export const SpeedSlider = ({ speedWpm, onChange }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const speedLabel = t('units.wpm', { wpm: speedWpm });

  return (
    <View style={styles.row}>
      <Slider
        accessibilityLabel={t('prompter.speed')}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={speedWpm}
        aria-valuetext={speedLabel}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={speedWpm}
        tapToSeek
        minimumTrackTintColor={palette.ink}
        maximumTrackTintColor={palette.edge}
        thumbTintColor={palette.ink}
        style={styles.slider}
        onValueChange={onChange}
      />
      <AppText variant="label" isTabular style={styles.value}>
        {speedLabel}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  // Fixed, so the track does not resize under the finger between two and three digits.
  value: { minWidth: 80, textAlign: 'right' },
});
