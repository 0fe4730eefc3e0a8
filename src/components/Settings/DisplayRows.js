import { useTranslation } from 'react-i18next';
import { SegmentedRow } from './SegmentedRow.js';
import { StepperRow } from './StepperRow.js';
import { SwitchRow } from './SwitchRow.js';
import { useSettingProps } from './useSettingProps.js';

/** The layout settings, shared by Settings and the Prompter's display sheet. */
export const DisplayRows = ({ settings, onChange }) => {
  const { t } = useTranslation();
  const getSettingProps = useSettingProps({ settings, onChange });
  return (
    <>
      <StepperRow {...getSettingProps('columnWidthPct')} unit="%" />
      <StepperRow {...getSettingProps('lineSpacingPct')} unit="%" />
      <StepperRow {...getSettingProps('guideLinePct')} unit="%" />
      <SegmentedRow
        {...getSettingProps('textAlign')}
        formatOption={option => t(`settings.${option}`)}
      />
      <SwitchRow
        {...getSettingProps('mirror')}
        caption={t('settings.mirrorCaption')}
      />
      <SwitchRow {...getSettingProps('flipVertical')} />
    </>
  );
};
