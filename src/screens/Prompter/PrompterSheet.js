import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LanguageModal } from '../../components/common/LanguageModal.js';
import { SheetModal } from '../../components/common/SheetModal.js';
import { OutlineModal } from '../../components/Prompter/OutlineModal.js';
import { DisplayRows } from '../../components/Settings/DisplayRows.js';
import { LANGUAGE_CODES } from '../../constants/languages.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useOutline } from '../../hooks/useOutline.js';
import { SPACING } from '../../theme/Metrics.js';

const LanguageSheet = ({ prompter, onClose }) => {
  const { t } = useTranslation();
  return (
    <LanguageModal
      title={t('prompter.readingLanguage')}
      options={LANGUAGE_CODES}
      value={prompter.language}
      detectedLanguage={prompter.script.detectedLanguage}
      onSelect={prompter.changeLanguage}
      onClose={onClose}
    />
  );
};

const OutlineSheet = ({ prompter, onClose }) => {
  const outline = useOutline(prompter.playback, prompter.parsedScript);
  return (
    <OutlineModal
      {...outline}
      onSelect={prompter.scroll.seekToToken}
      onClose={onClose}
    />
  );
};

const DisplaySheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <SheetModal
      title={t('settings.sections.display')}
      isPreview
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.displayRows}>
        <DisplayRows settings={settings} onChange={updateSettings} />
      </ScrollView>
    </SheetModal>
  );
};

const SHEETS = {
  language: LanguageSheet,
  outline: OutlineSheet,
  display: DisplaySheet,
};

/** @param {'language' | 'outline' | 'display'} props.name */
export const PrompterSheet = ({ name, prompter, onClose }) => {
  const Sheet = SHEETS[name];
  return <Sheet prompter={prompter} onClose={onClose} />;
};

const styles = StyleSheet.create({
  displayRows: { paddingHorizontal: SPACING.lg },
});
