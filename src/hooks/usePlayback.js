import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useSettings } from '../context/SettingsContext.js';
import { createPlaybackController } from '../playback/playbackController.js';
import { createSession } from '../playback/sessionReducer.js';

/** Returns the playback controller for `script`. Unmounting pauses it. */
export const usePlayback = (script, language) => {
  const services = useServices();
  const { model, countdownSeconds, defaultSpeedWpm } = useSettings().settings;
  const [playback] = useState(() =>
    createPlaybackController(
      services,
      createSession({
        scriptId: script.id,
        cursorToken: script.lastPositionToken - 1,
        speedWpm: defaultSpeedWpm,
      }),
      { model, language, countdownSeconds },
    ),
  );

  useEffect(() => playback.connectServices(), [playback]);
  useEffect(
    () => playback.updateOptions({ model, language, countdownSeconds }),
    [playback, model, language, countdownSeconds],
  );

  return playback;
};
