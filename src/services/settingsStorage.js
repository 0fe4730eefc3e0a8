import { createSuccess } from '../utils/result.js';
import { mergeSettings } from '../utils/settings.js';
import {
  buildSettingsEntries,
  readSettings,
} from './storage/settingsRecord.js';

/** Creates the service that stores the app's settings. */
export const createSettingsStorage = ({ keyValueStore, queue }) => ({
  /** @returns A result with the complete settings, or `storage_read_failed`. */
  loadSettings: () =>
    queue.enqueueRead(async () => {
      const { settings } = await readSettings(keyValueStore);
      return createSuccess(settings);
    }),

  /**
   * Stores the fields of `patch`. `patch.fontSizeOverride` is merged per script id.
   * @returns A result with the complete settings, or `storage_write_failed`.
   */
  updateSettings: patch =>
    queue.enqueueWrite(async () => {
      const stored = await readSettings(keyValueStore);
      const settings = mergeSettings(stored.settings, patch);
      await keyValueStore.setMany(
        buildSettingsEntries(settings, stored.damagedJson),
      );
      return createSuccess(settings);
    }),
});
