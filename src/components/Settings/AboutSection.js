import { useTranslation } from 'react-i18next';
import {
  APP_NAME,
  APP_VERSION,
  THIRD_PARTY_NOTICES,
} from '../../constants/app.js';
import { SettingRow } from './SettingRow.js';
import { SettingsSection } from './SettingsSection.js';

export const AboutSection = () => {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.sections.about')}>
      <SettingRow
        title={APP_NAME}
        caption={t('about.version', { version: APP_VERSION })}
      />
      <SettingRow
        title={t('about.privacy')}
        caption={t('about.privacyCaption')}
      />
      {Object.entries(THIRD_PARTY_NOTICES).map(([component, notice]) => (
        <SettingRow
          key={component}
          title={t(`about.${component}`)}
          caption={notice}
        />
      ))}
    </SettingsSection>
  );
};
