import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/Metrics.js';
import { clampToRange } from '../../utils/range.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { SettingRow } from './SettingRow.js';

/** @param {{ min: number, max: number, step: number }} props.range */
export const StepperRow = ({
  title,
  caption,
  value,
  unit = '',
  range,
  onChange,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepValue = direction =>
    onChange(clampToRange(value + direction * range.step, range));

  return (
    <SettingRow title={title} caption={caption}>
      <View role="group" aria-label={title} style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('settings.decrease', { title })}
          disabled={value <= range.min}
          onPress={() => stepValue(-1)}
        />
        <AppText
          aria-live="polite"
          variant="label"
          isCentered
          isTabular
          style={styles.value}
        >
          {`${value}${unit}`}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('settings.increase', { title })}
          disabled={value >= range.max}
          onPress={() => stepValue(1)}
        />
      </View>
    </SettingRow>
  );
};

const useStyles = createStylesHook(palette => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
  value: { minWidth: MIN_TOUCH_SIZE },
}));
