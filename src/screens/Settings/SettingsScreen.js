import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '../../components/common/Page.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useContentPadding } from '../../components/common/useContentPadding.js';
import { AboutSection } from '../../components/Settings/AboutSection.js';
import { DisplayRows } from '../../components/Settings/DisplayRows.js';
import { GeneralSection } from '../../components/Settings/GeneralSection.js';
import { KeysSection } from '../../components/Settings/KeysSection.js';
import { ModelSection } from '../../components/Settings/ModelSection.js';
import { PlaybackSection } from '../../components/Settings/PlaybackSection.js';
import { SettingsSection } from '../../components/Settings/SettingsSection.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useBundledModels } from '../../hooks/useBundledModels.js';
import { SPACING } from '../../theme/Metrics.js';
import { ReportedErrorBanner } from '../ReportedErrorBanner.js';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const bundledModels = useBundledModels();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(SPACING.md);

  return (
    <Page>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ReportedErrorBanner />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          padding,
          { paddingBottom: insets.bottom + SPACING.listEnd },
        ]}
      >
        <GeneralSection settings={settings} onChange={updateSettings} />
        <ModelSection
          bundledModels={bundledModels}
          value={settings.model}
          onChange={model => updateSettings({ model })}
        />
        <PlaybackSection settings={settings} onChange={updateSettings} />
        <SettingsSection title={t('settings.sections.display')}>
          <DisplayRows settings={settings} onChange={updateSettings} />
        </SettingsSection>
        <KeysSection />
        <AboutSection />
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.lg },
});

export default SettingsScreen;
