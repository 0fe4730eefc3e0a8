import { useCallback } from 'react';
import { useSettings } from '../context/SettingsContext.js';
import { useAutoScroll } from './useAutoScroll.js';
import { useFollower } from './useFollower.js';
import { usePlayback } from './usePlayback.js';
import { usePositionSaver } from './usePositionSaver.js';
import { usePrompterCommands } from './usePrompterCommands.js';
import { useReadingLanguage } from './useReadingLanguage.js';
import { useScriptGeometry } from './useScriptGeometry.js';
import { useScriptScroll } from './useScriptScroll.js';
import { useTimedFlag } from './useTimedFlag.js';
import { useVoiceFollowing } from './useVoiceFollowing.js';

const END_TOAST_MS = 3000;

/** Connects playback, scrolling, voice following and position saving for one open script. */
export const usePrompter = (script, parsedScript, bottomBarHeight) => {
  const { updateSettings } = useSettings();
  const [language, changeLanguage] = useReadingLanguage(script);
  const [isEndToastVisible, showEndToast] = useTimedFlag(END_TOAST_MS);
  const geometry = useScriptGeometry(script.id, bottomBarHeight);
  const playback = usePlayback(script, language);
  const scroll = useScriptScroll(playback, parsedScript, geometry);
  const follower = useFollower(playback, parsedScript, language);
  const commands = usePrompterCommands(playback, scroll, parsedScript);

  const finishScript = useCallback(() => {
    playback.setCursor(parsedScript.tokens.count - 1);
    playback.pausePlayback();
    showEndToast();
  }, [playback, parsedScript, showEndToast]);

  const saveFontSize = useCallback(
    fontSize => updateSettings({ fontSizeOverride: { [script.id]: fontSize } }),
    [updateSettings, script.id],
  );

  const speechWarning = useVoiceFollowing({
    playback,
    follower,
    scroll,
    onFinished: finishScript,
  });
  useAutoScroll(playback, scroll, finishScript);
  usePositionSaver(playback, parsedScript);

  return {
    script,
    parsedScript,
    playback,
    scroll,
    commands,
    geometry,
    language,
    speechWarning,
    isEndToastVisible,
    changeLanguage,
    saveFontSize,
  };
};
