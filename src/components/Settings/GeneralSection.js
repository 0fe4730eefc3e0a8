import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NATIVE_LANGUAGE_NAMES } from '../../constants/languages.js';
import { LanguageModal } from '../common/LanguageModal.js';
import { SelectButton } from '../common/SelectButton.js';
import { SegmentedRow } from './SegmentedRow.js';
import { SettingRow } from './SettingRow.js';
import { SettingsSection } from './SettingsSection.js';
import { useSettingProps } from './useSettingProps.js';

export const GeneralSection = ({ settings, onChange }) => {
  const { t } = useTranslation();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const getSettingProps = useSettingProps({ settings, onChange });
  const language = getSettingProps('uiLanguage');

  return (
    <SettingsSection title={t('settings.sections.general')}>
      <SettingRow title={language.title}>
        <SelectButton
          label={language.title}
          valueLabel={
            NATIVE_LANGUAGE_NAMES[language.value] ?? t('settings.system')
          }
          onPress={() => setIsLanguageOpen(true)}
        />
      </SettingRow>
      <SegmentedRow
        {...getSettingProps('theme')}
        formatOption={option => t(`settings.${option}`)}
      />
      {isLanguageOpen && (
        <LanguageModal
          title={language.title}
          options={language.options}
          value={language.value}
          onSelect={language.onChange}
          onClose={() => setIsLanguageOpen(false)}
        />
      )}
    </SettingsSection>
  );
};
