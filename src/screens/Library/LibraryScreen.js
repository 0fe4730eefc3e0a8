import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Page } from '../../components/common/Page.js';
import { ProgressOverlay } from '../../components/common/ProgressOverlay.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useContentPadding } from '../../components/common/useContentPadding.js';
import { ImportButtons } from '../../components/Library/ImportButtons.js';
import { ScriptRow } from '../../components/Library/ScriptRow.js';
import { APP_NAME, ROUTES } from '../../constants/app.js';
import { useErrorReport } from '../../context/ErrorReportContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useScriptImport } from '../../hooks/useScriptImport.js';
import { SPACING } from '../../theme/Metrics.js';
import { ReportedErrorBanner } from '../ReportedErrorBanner.js';
import { useLibraryDialogs } from './useLibraryDialogs.js';

const LibraryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const { clearError } = useErrorReport();
  const padding = useContentPadding(SPACING.md);
  const { summaries, renameScript, deleteScript } = useLibrary();
  const dialogs = useLibraryDialogs({ renameScript, deleteScript });

  const openScreen = useCallback(
    (route, params) => {
      clearError();
      navigation.navigate(route, params);
    },
    [clearError, navigation],
  );
  const openScript = useCallback(
    ({ id }) => openScreen(ROUTES.prompter, { scriptId: id }),
    [openScreen],
  );

  const { isImporting, importPickedFile, importClipboard } = useScriptImport({
    onImported: id => openScript({ id }),
    onConflict: dialogs.showReplace,
    onIncomingFile: () => {
      dialogs.closeDialog();
      navigation.popTo(ROUTES.library);
    },
  });

  const renderRow = ({ item }) => (
    <ScriptRow
      summary={item}
      speedWpm={settings.defaultSpeedWpm}
      onOpen={openScript}
      onShowMenu={dialogs.showMenu}
      onRename={dialogs.showRename}
      onDelete={dialogs.showDelete}
    />
  );
  const importButtons = (
    <ImportButtons onOpenFile={importPickedFile} onPaste={importClipboard} />
  );

  return (
    <Page>
      <ScreenHeader
        title={APP_NAME}
        actions={
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => openScreen(ROUTES.settings)}
          />
        }
      />
      <ReportedErrorBanner />
      {summaries?.length === 0 && (
        <EmptyState
          icon={ScrollText}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
        >
          {importButtons}
        </EmptyState>
      )}
      {summaries?.length > 0 && (
        <>
          <FlatList
            data={summaries}
            renderItem={renderRow}
            initialNumToRender={8}
            windowSize={5}
            contentContainerStyle={[styles.list, padding]}
          />
          <BottomBar style={styles.importBar}>{importButtons}</BottomBar>
        </>
      )}
      {isImporting && <ProgressOverlay message={t('library.importing')} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.md, paddingBottom: SPACING.listEnd },
  importBar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

export default LibraryScreen;
