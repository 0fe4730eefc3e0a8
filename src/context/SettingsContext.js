import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { DEFAULT_SETTINGS } from '../constants/settings.js';
import { mergeSettings } from '../utils/settings.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useErrorReport } from './ErrorReportContext.js';
import { useServices } from './ServicesContext.js';

const [SettingsContext, useSettings] =
  createRequiredContext('SettingsProvider');

export { useSettings };

/**
 * Loads the settings before rendering `children`. An update applies at once and is rolled
 * back if it cannot be saved.
 */
export const SettingsProvider = ({ children }) => {
  const { settingsStorage } = useServices();
  const { reportFailure } = useErrorReport();
  const [settings, setSettings] = useState(null);
  const savedSettings = useRef(DEFAULT_SETTINGS);
  const pendingPatches = useRef([]);

  useEffect(() => {
    settingsStorage.loadSettings().then(result => {
      if (reportFailure(result).ok) {
        savedSettings.current = result.value;
      }
      setSettings(savedSettings.current);
    });
  }, [settingsStorage, reportFailure]);

  const updateSettings = useCallback(
    async patch => {
      setSettings(current => mergeSettings(current, patch));
      pendingPatches.current.push(patch);
      const result = await settingsStorage.updateSettings(patch);
      // Storage completes writes in order, so `patch` is the oldest pending one.
      pendingPatches.current.shift();
      if (reportFailure(result).ok) {
        savedSettings.current = result.value;
      } else {
        setSettings(
          pendingPatches.current.reduce(mergeSettings, savedSettings.current),
        );
      }
    },
    [settingsStorage, reportFailure],
  );

  const value = useMemo(
    () => ({ settings, updateSettings }),
    [settings, updateSettings],
  );
  return (
    settings && <SettingsContext value={value}>{children}</SettingsContext>
  );
};
