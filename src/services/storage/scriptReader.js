import { FALLBACK_LANGUAGE } from '../../constants/languages.js';
import { describeScript } from '../../script/describeScript.js';
import { inferTextFormat } from '../../script/format.js';
import { hasValidFields, pickValidFields } from '../../utils/validation.js';
import {
  INDEX_KEY,
  RECORD_VALIDATORS,
  SUMMARY_VALIDATORS,
  createRecord,
  getBodyKey,
  getRecordKey,
  getSummary,
  parseScriptId,
} from './scriptSchema.js';
import { parseValue } from './storedValue.js';

// Before Android 12, SQLite accepts at most 999 parameters in one statement.
const MAX_KEYS_PER_READ = 500;

const parseIndex = json => {
  const summaries = parseValue(json)?.summaries;
  const isValid =
    Array.isArray(summaries) &&
    summaries.every(summary => hasValidFields(summary, SUMMARY_VALIDATORS)) &&
    new Set(summaries.map(({ id }) => id)).size === summaries.length;
  return isValid ? summaries : [];
};

/**
 * Creates the read half of script storage, which repairs damaged values in memory and
 * never writes. Its functions reject when the store does.
 */
export const createScriptReader = ({
  keyValueStore,
  parseBody,
  getCurrentDate,
}) => {
  const readBody = async id =>
    (await keyValueStore.getItem(getBodyKey(id))) ?? '';

  /** Resolves to the parsed body of `record`, or null if the body is lost. */
  const readParsedScript = async record => {
    const parsedScript = parseBody(await readBody(record.id), record.format);
    return parsedScript.tokens.count > 0 ? parsedScript : null;
  };

  /** Completes the `validFields` of a damaged record from the index and the body. */
  const recoverRecord = async (id, validFields) => {
    const body = await readBody(id);
    const { fileName = '', format = inferTextFormat(body) } = validFields;
    const parsedScript = parseBody(body, format);
    if (parsedScript.tokens.count === 0) {
      return null;
    }
    const summaries = parseIndex(await keyValueStore.getItem(INDEX_KEY));
    return {
      ...createRecord({
        id,
        draft: { fileName, format, ...describeScript(parsedScript, fileName) },
        fallbackLanguage: FALLBACK_LANGUAGE,
        date: getCurrentDate(),
      }),
      ...summaries.find(summary => summary.id === id),
      ...validFields,
    };
  };

  const resolveRecord = async (id, json) => {
    const fields = pickValidFields(
      { ...parseValue(json), id },
      RECORD_VALIDATORS,
    );
    return hasValidFields(fields, RECORD_VALIDATORS)
      ? { record: fields, damagedJson: null }
      : { record: await recoverRecord(id, fields), damagedJson: json };
  };

  /** Resolves to `{ record, damagedJson }`; `record` is null if absent or unrecoverable. */
  const readRecord = async id =>
    resolveRecord(id, await keyValueStore.getItem(getRecordKey(id)));

  /** Resolves to what `readRecord` gives for each of `ids`. */
  const readRecords = async ids => {
    const results = [];
    for (let start = 0; start < ids.length; start += MAX_KEYS_PER_READ) {
      const batchIds = ids.slice(start, start + MAX_KEYS_PER_READ);
      const values = await keyValueStore.getMany(batchIds.map(getRecordKey));
      for (const id of batchIds) {
        results.push(await resolveRecord(id, values[getRecordKey(id)]));
      }
    }
    return results;
  };

  const rebuildIndex = async () => {
    const keys = await keyValueStore.getAllKeys();
    const ids = new Set(keys.map(parseScriptId).filter(Boolean));
    const results = await readRecords([...ids]);
    return {
      summaries: results
        .filter(({ record }) => record)
        .map(({ record }) => getSummary(record)),
      damagedCount: results.filter(
        ({ record, damagedJson }) => !record && damagedJson,
      ).length,
    };
  };

  /** Resolves to `{ summaries, damagedCount }`, from the records if the index lists nothing. */
  const readIndex = async () => {
    const summaries = parseIndex(await keyValueStore.getItem(INDEX_KEY));
    return summaries.length > 0
      ? { summaries, damagedCount: 0 }
      : rebuildIndex();
  };

  return { readBody, readParsedScript, readRecord, readRecords, readIndex };
};
