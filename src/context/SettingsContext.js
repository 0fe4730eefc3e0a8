import { useCallback, useEffect, useMemo, useState } from 'react';
import { DEFAULT_SETTINGS } from '../constants/settings.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useErrorReport } from './ErrorReportContext.js';
import { useServices } from './ServicesContext.js';

const [SettingsContext, useSettings] =
  createRequiredContext('SettingsProvider');

export { useSettings };

const applyPatch = (settings, patch) => ({
  ...settings,
  ...patch,
  fontSizeOverride: { ...settings.fontSizeOverride, ...patch.fontSizeOverride },
});

/**
 * Loads the settings before rendering `children`. An update applies at once and is rolled
 * back if it cannot be saved.
 */
export const SettingsProvider = ({ children }) => {
  const { settingsStorage } = useServices();
  const { reportFailure } = useErrorReport();
  const [savedSettings, setSavedSettings] = useState(null);
  const [pendingPatches, setPendingPatches] = useState([]);

  useEffect(() => {
    settingsStorage
      .loadSettings()
      .then(reportFailure)
      .then(result =>
        setSavedSettings(result.ok ? result.value : DEFAULT_SETTINGS),
      );
  }, [settingsStorage, reportFailure]);

  const updateSettings = useCallback(
    async patch => {
      setPendingPatches(patches => [...patches, patch]);
      const result = reportFailure(await settingsStorage.updateSettings(patch));
      if (result.ok) {
        setSavedSettings(settings => applyPatch(settings, patch));
      }
      setPendingPatches(patches =>
        patches.filter(pending => pending !== patch),
      );
    },
    [settingsStorage, reportFailure],
  );

  const value = useMemo(
    () =>
      savedSettings && {
        settings: pendingPatches.reduce(applyPatch, savedSettings),
        updateSettings,
      },
    [savedSettings, pendingPatches, updateSettings],
  );
  return value && <SettingsContext value={value}>{children}</SettingsContext>;
};
