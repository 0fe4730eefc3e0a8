import { useTranslation } from 'react-i18next';
import { SETTING_RANGES } from '../../constants/settings.js';
import { clampToRange } from '../../utils/range.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';

const RANGE = SETTING_RANGES.defaultFontSize;

const BUTTONS = [
  { symbol: 'A−', labelKey: 'prompter.smallerText', delta: -RANGE.step },
  { symbol: 'A+', labelKey: 'prompter.largerText', delta: RANGE.step },
];

export const FontSizeButtons = ({ fontSize, onChange }) => {
  const { t } = useTranslation();
  return BUTTONS.map(({ symbol, labelKey, delta }) => {
    const nextSize = clampToRange(fontSize + delta, RANGE);
    return (
      <Touchable
        key={symbol}
        aria-label={t(labelKey)}
        disabled={nextSize === fontSize}
        onPress={() => onChange(nextSize)}
      >
        <AppText variant="title" allowFontScaling={false}>
          {symbol}
        </AppText>
      </Touchable>
    );
  });
};
