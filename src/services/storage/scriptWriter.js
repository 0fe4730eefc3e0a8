import { mergeSettings } from '../../utils/settings.js';
import {
  INDEX_KEY,
  TOMBSTONE,
  getBodyKey,
  getRecordKey,
  getSummary,
} from './scriptSchema.js';
import { buildSettingsEntries, readSettings } from './settingsRecord.js';
import { buildEntries, getBackupKey } from './storedValue.js';

/**
 * Creates the write half of script storage. Each function commits with one `setMany`,
 * which is one transaction, and rejects when the store does.
 */
export const createScriptWriter = ({ keyValueStore, reader }) => {
  const readOtherSummaries = async id => {
    const { summaries } = await reader.readIndex();
    return summaries.filter(summary => summary.id !== id);
  };

  /** Writes a record whose summary fields are unchanged. */
  const writeRecord = ({ record, damagedJson }) =>
    keyValueStore.setMany(
      buildEntries(getRecordKey(record.id), record, damagedJson),
    );

  /** Writes a record with its index entry and, if given, its `body`. */
  const writeScript = async ({ record, damagedJson, body }) => {
    const otherSummaries = await readOtherSummaries(record.id);
    const summaries = [getSummary(record), ...otherSummaries];
    await keyValueStore.setMany({
      ...(body === undefined ? {} : { [getBodyKey(record.id)]: body }),
      ...buildEntries(getRecordKey(record.id), record, damagedJson),
      ...buildEntries(INDEX_KEY, { summaries }),
    });
  };

  const buildOverrideRemoval = async id => {
    const { settings } = await readSettings(keyValueStore);
    const patch = { fontSizeOverride: { [id]: null } };
    return id in settings.fontSizeOverride
      ? buildSettingsEntries(mergeSettings(settings, patch))
      : {};
  };

  /** Removes a script's values, its index entry and its font size override. */
  const removeScript = async id => {
    const recordKey = getRecordKey(id);
    const keys = [recordKey, getBackupKey(recordKey), getBodyKey(id)];
    // The store cannot write and remove in one transaction, hence the tombstones.
    await keyValueStore.setMany({
      ...buildEntries(INDEX_KEY, { summaries: await readOtherSummaries(id) }),
      ...(await buildOverrideRemoval(id)),
      ...Object.fromEntries(keys.map(key => [key, TOMBSTONE])),
    });
    // The script is already deleted; a failure here leaves only empty values.
    await Promise.allSettled([keyValueStore.removeMany(keys)]);
  };

  return { writeRecord, writeScript, removeScript };
};
