import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Toast } from '../../components/common/Toast.js';
import { usePrompter } from '../../hooks/usePrompter.js';
import { useRemoteKeys } from '../../hooks/useRemoteKeys.js';
import { useTopBarVisibility } from '../../hooks/useTopBarVisibility.js';
import { SPACING } from '../../theme/Metrics.js';
import { ReportedErrorBanner } from '../ReportedErrorBanner.js';
import { PlaybackBar, usePlaybackBarHeight } from './PlaybackBar.js';
import { PrompterSheet } from './PrompterSheet.js';
import { ScriptPane } from './ScriptPane.js';
import { SessionErrorBanner } from './SessionErrorBanner.js';
import { TopBar } from './TopBar.js';

// Mounted only while no sheet is open: the native key listener takes focus when it mounts.
const RemoteKeyListener = ({ commands }) => {
  useRemoteKeys(commands);
  return null;
};

export const PrompterContent = ({ script, parsedScript, onBack }) => {
  const { t } = useTranslation();
  const bottomBarHeight = usePlaybackBarHeight();
  const prompter = usePrompter(script, parsedScript, bottomBarHeight);
  const { playback, scroll, commands } = prompter;
  const [sheetName, setSheetName] = useState(null);
  const { isTopBarVisible, showTopBar } = useTopBarVisibility(
    playback,
    sheetName !== null,
  );

  const handleScriptTap = useCallback(
    point => {
      const tokenIndex = isTopBarVisible
        ? scroll.viewport.findTokenAtPoint(point, scroll.scrollY.get())
        : null;
      if (tokenIndex !== null) {
        scroll.seekToToken(tokenIndex);
      }
      showTopBar();
    },
    [isTopBarVisible, showTopBar, scroll],
  );

  return (
    <>
      <StatusBar hidden={!isTopBarVisible} />
      <ScriptPane prompter={prompter} onTap={handleScriptTap} />
      <View onTouchStart={showTopBar}>
        {isTopBarVisible && (
          <TopBar
            prompter={prompter}
            onBack={onBack}
            onOpenSheet={setSheetName}
          />
        )}
      </View>
      <View style={styles.bottom}>
        {prompter.isEndToastVisible && (
          <Toast message={t('prompter.endOfScript')} style={styles.toast} />
        )}
        <ReportedErrorBanner />
        <SessionErrorBanner playback={playback} />
        <PlaybackBar
          playback={playback}
          parsedScript={parsedScript}
          commands={commands}
          speechWarning={prompter.speechWarning}
        />
      </View>
      {sheetName ? (
        <PrompterSheet
          name={sheetName}
          prompter={prompter}
          onClose={() => setSheetName(null)}
        />
      ) : (
        <RemoteKeyListener commands={commands} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bottom: { pointerEvents: 'box-none' },
  toast: { marginBottom: SPACING.md },
});
