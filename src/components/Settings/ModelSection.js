import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_CODES } from '../../constants/languages.js';
import { SETTING_OPTIONS } from '../../constants/settings.js';
import { SPACING } from '../../theme/Metrics.js';
import { selectModel } from '../../utils/modelCatalog.js';
import { AppIcon } from '../common/AppIcon.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { SettingRow } from './SettingRow.js';
import { SettingsSection } from './SettingsSection.js';

const BYTES_PER_MEGABYTE = 1_000_000;

/** @param {string[] | null} props.bundledModels Names of this build's models; null while loading. */
export const ModelSection = ({ bundledModels, value, onChange }) => {
  const { t } = useTranslation();
  const title = t('settings.fields.model');

  const listModels = tier =>
    LANGUAGE_CODES.map(language =>
      selectModel(bundledModels ?? [], tier, language),
    ).filter(Boolean);
  const formatLanguage = model => t(`languages.${model.language}`);
  const formatSize = model =>
    t('settings.model.size', {
      language: formatLanguage(model),
      megabytes: Math.round(model.zipBytes / BYTES_PER_MEGABYTE),
    });
  const describeTier = tier => {
    const sizes = listModels(tier)
      .filter(model => model.tier === tier)
      .map(formatSize);
    return `${t(`settings.model.${tier}Caption`)}\n${sizes.join(' · ')}`.trim();
  };

  const sharedLanguages = listModels('accurate')
    .filter(model => model.tier === 'fast')
    .map(formatLanguage);
  const notes = [
    bundledModels?.length === 0 && t('settings.model.noneBundled'),
    sharedLanguages.length > 0 &&
      t('settings.model.shared', {
        languages: sharedLanguages.join(t('common.listSeparator')),
      }),
    t('settings.model.reliability'),
  ];

  return (
    <SettingsSection title={title}>
      <View role="radiogroup" aria-label={title}>
        {SETTING_OPTIONS.model.map(tier => (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={tier === value}
            aria-label={t(`settings.model.${tier}`)}
            accessibilityHint={describeTier(tier)}
            onPress={() => onChange(tier)}
          >
            <SettingRow
              title={t(`settings.model.${tier}`)}
              caption={describeTier(tier)}
            >
              <AppIcon
                icon={tier === value ? CircleCheck : Circle}
                size="header"
                color={tier === value ? 'ink' : 'edge'}
              />
            </SettingRow>
          </Touchable>
        ))}
      </View>
      <AppText variant="help" color="muted" style={styles.notes}>
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  notes: { paddingBottom: SPACING.md },
});
