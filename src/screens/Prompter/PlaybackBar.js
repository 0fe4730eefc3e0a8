import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../../components/common/BottomBar.js';
import { ProgressLine } from '../../components/Prompter/ProgressLine.js';
import { SpeedSlider } from '../../components/Prompter/SpeedSlider.js';
import { TransportButtons } from '../../components/Prompter/TransportButtons.js';
import { VoiceStatus } from '../../components/Prompter/VoiceStatus.js';
import { ACTIVE_STATES } from '../../constants/playback.js';
import { useMicrophoneLevel } from '../../hooks/useMicrophoneLevel.js';
import { useReadingProgress } from '../../hooks/useReadingProgress.js';
import { useSessionValue } from '../../hooks/useSessionValue.js';
import { BREAKPOINT, SPACING } from '../../theme/Metrics.js';

const SINGLE_ROW_HEIGHT = 80;
const STACKED_HEIGHT = 140;

const useIsSingleRow = () => useWindowDimensions().width >= BREAKPOINT.wide;

/** Returns the bar's nominal height. It is not measured, so a status that wraps moves no text. */
export const usePlaybackBarHeight = () =>
  (useIsSingleRow() ? SINGLE_ROW_HEIGHT : STACKED_HEIGHT) +
  useSafeAreaInsets().bottom;

// A component of its own, so that the clock and cursor render nothing else in the bar.
const ReadingProgress = ({ playback, parsedScript }) => {
  const progress = useReadingProgress(playback, parsedScript);
  return <ProgressLine {...progress} />;
};

export const PlaybackBar = memo(
  ({ playback, parsedScript, commands, speechWarning }) => {
    const isSingleRow = useIsSingleRow();
    const mode = useSessionValue(playback, session => session.mode);
    const state = useSessionValue(playback, session => session.state);
    const errorCode = useSessionValue(playback, session => session.errorCode);
    const speedWpm = useSessionValue(playback, session => session.speedWpm);
    const level = useMicrophoneLevel(state === 'listening');

    return (
      <BottomBar
        maxContentWidth={Infinity}
        style={isSingleRow ? styles.row : styles.column}
      >
        <View style={isSingleRow && styles.statusCell}>
          <ReadingProgress playback={playback} parsedScript={parsedScript} />
          {mode === 'auto' ? (
            <SpeedSlider speedWpm={speedWpm} onChange={playback.setSpeed} />
          ) : (
            <VoiceStatus
              state={state}
              errorCode={errorCode}
              speechWarning={speechWarning}
              level={level}
            />
          )}
        </View>
        <View style={isSingleRow && styles.transportCell}>
          <TransportButtons
            mode={mode}
            isActive={ACTIVE_STATES.includes(state)}
            commands={commands}
          />
        </View>
      </BottomBar>
    );
  },
);

const styles = StyleSheet.create({
  column: { gap: SPACING.xxs, paddingTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xxs,
  },
  statusCell: { flex: 1 },
  transportCell: { width: 260 },
});
