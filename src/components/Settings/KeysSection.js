import { useTranslation } from 'react-i18next';
import { SettingRow } from './SettingRow.js';
import { SettingsSection } from './SettingsSection.js';

const KEY_GROUPS = ['playback', 'line', 'sentence', 'restart', 'speed'];

export const KeysSection = () => {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.sections.keys')}>
      {KEY_GROUPS.map(group => (
        <SettingRow
          key={group}
          title={t(`keys.${group}.action`)}
          caption={t(`keys.${group}.keys`)}
        />
      ))}
    </SettingsSection>
  );
};
