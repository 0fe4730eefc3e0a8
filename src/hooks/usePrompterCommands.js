import { useMemo } from 'react';
import { SETTING_RANGES } from '../constants/settings.js';
import { isSessionActive } from '../playback/sessionReducer.js';
import {
  findNextSentenceStart,
  findSentenceStart,
} from '../script/sentences.js';

/** Returns the commands that the Prompter's buttons and hardware keys share. */
export const usePrompterCommands = (playback, scroll, parsedScript) =>
  useMemo(() => {
    const { viewport, seekToToken } = scroll;
    const lastToken = parsedScript.tokens.count - 1;
    const getCursor = () => playback.getSession().cursorToken;

    const stepSpeed = direction => {
      const { mode, speedWpm } = playback.getSession();
      if (mode === 'auto') {
        playback.setSpeed(
          speedWpm + direction * SETTING_RANGES.defaultSpeedWpm.step,
        );
      }
    };

    return {
      togglePlayback: () => {
        if (isSessionActive(playback.getSession())) {
          playback.pausePlayback();
          return;
        }
        if (getCursor() === lastToken) {
          seekToToken(0);
        }
        playback.startPlayback();
      },
      seekToStart: () => seekToToken(0),
      seekToPreviousLine: () => seekToToken(viewport.findPreviousLineToken()),
      seekToNextLine: () => seekToToken(viewport.findNextLineToken()),
      // The cursor is the last token read, so at a sentence start this selects the one before.
      seekToPreviousSentence: () =>
        seekToToken(findSentenceStart(parsedScript, Math.max(0, getCursor()))),
      seekToNextSentence: () => {
        const tokenIndex = findNextSentenceStart(
          parsedScript,
          Math.min(getCursor() + 1, lastToken),
        );
        if (tokenIndex <= lastToken) {
          seekToToken(tokenIndex);
        }
      },
      increaseSpeed: () => stepSpeed(1),
      decreaseSpeed: () => stepSpeed(-1),
    };
  }, [playback, scroll, parsedScript]);
