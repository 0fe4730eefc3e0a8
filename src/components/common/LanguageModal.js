import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NATIVE_LANGUAGE_NAMES } from '../../constants/languages.js';
import { OptionRow } from './OptionRow.js';
import { SheetModal } from './SheetModal.js';

/** @param {string[]} props.options Language codes, and optionally 'system'. */
export const LanguageModal = ({
  title,
  options,
  value,
  detectedLanguage,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <SheetModal title={title} onClose={onClose}>
      <ScrollView role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={option}
            label={NATIVE_LANGUAGE_NAMES[option] ?? t('settings.system')}
            code={option === 'system' ? null : option.toUpperCase()}
            badge={option === detectedLanguage ? t('prompter.detected') : null}
            isSelected={option === value}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          />
        ))}
      </ScrollView>
    </SheetModal>
  );
};
