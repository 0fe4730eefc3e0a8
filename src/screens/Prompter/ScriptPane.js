import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Countdown } from '../../components/Prompter/Countdown.js';
import { useScriptGestures } from '../../hooks/useScriptGestures.js';
import { useSessionValue } from '../../hooks/useSessionValue.js';
import { VisibleScript } from './VisibleScript.js';

/** Everything that is read through a rig's glass, and so flips: script, guide and countdown. */
export const ScriptPane = ({ prompter, onTap }) => {
  const { playback, parsedScript, scroll, geometry, saveFontSize } = prompter;
  const { gesture, liveFontSize } = useScriptGestures({
    scroll,
    geometry,
    saveFontSize,
    onTap,
  });
  const countdownSeconds = useSessionValue(playback, session =>
    session.state === 'countingDown' ? session.countdownSeconds : null,
  );
  const flip = {
    width: geometry.width,
    height: geometry.height,
    transform: [
      { scaleX: geometry.isMirrored ? -1 : 1 },
      { scaleY: geometry.isFlipped ? -1 : 1 },
    ],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="script-pane"
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.pane]}
      >
        <View style={[styles.content, flip]}>
          <VisibleScript
            playback={playback}
            parsedScript={parsedScript}
            scroll={scroll}
            liveFontSize={liveFontSize}
          />
          {countdownSeconds !== null && (
            <Countdown seconds={countdownSeconds} geometry={geometry} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
