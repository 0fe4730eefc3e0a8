import { useTranslation } from 'react-i18next';
import { SegmentedRow } from './SegmentedRow.js';
import { SettingsSection } from './SettingsSection.js';
import { StepperRow } from './StepperRow.js';
import { SwitchRow } from './SwitchRow.js';
import { useSettingProps } from './useSettingProps.js';

export const PlaybackSection = ({ settings, onChange }) => {
  const { t } = useTranslation();
  const getSettingProps = useSettingProps({ settings, onChange });
  const formatCountdown = seconds =>
    seconds === 0 ? t('settings.off') : t('units.seconds', { seconds });

  return (
    <SettingsSection title={t('settings.sections.playback')}>
      <StepperRow {...getSettingProps('defaultFontSize')} />
      <StepperRow
        {...getSettingProps('defaultSpeedWpm')}
        caption={t('settings.speedCaption')}
      />
      <SegmentedRow
        {...getSettingProps('countdownSeconds')}
        formatOption={formatCountdown}
      />
      <SwitchRow
        {...getSettingProps('followRetakes')}
        caption={t('settings.followRetakesCaption')}
      />
    </SettingsSection>
  );
};
