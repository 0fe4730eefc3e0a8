import { useTranslation } from 'react-i18next';
import { SETTING_OPTIONS, SETTING_RANGES } from '../../constants/settings.js';

/** Returns a function that maps a settings field's name to the props of the row that edits it. */
export const useSettingProps = ({ settings, onChange }) => {
  const { t } = useTranslation();
  return field => ({
    title: t(`settings.fields.${field}`),
    value: settings[field],
    range: SETTING_RANGES[field],
    options: SETTING_OPTIONS[field],
    onChange: value => onChange({ [field]: value }),
  });
};
