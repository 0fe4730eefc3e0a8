import { FALLBACK_LANGUAGE } from '../constants/languages.js';
import { decodePosition, encodePosition } from '../script/position.js';
import { transferPosition } from '../script/transferPosition.js';
import { createFailure, createSuccess } from '../utils/result.js';
import { validateTitle } from '../utils/title.js';
import { createScriptReader } from './storage/scriptReader.js';
import { createRecord } from './storage/scriptSchema.js';
import { createScriptWriter } from './storage/scriptWriter.js';

const sortByLastOpened = scripts =>
  [...scripts].sort(
    (left, right) =>
      Date.parse(right.lastOpenedAt) - Date.parse(left.lastOpenedAt),
  );

const getPositionFields = (parsedScript, tokenIndex) => ({
  lastPositionToken: tokenIndex,
  lastPosition: encodePosition(parsedScript, tokenIndex),
});

/**
 * Creates the service that stores scripts. Every function resolves to a result. Reads
 * fail with `storage_read_failed` and writes with `storage_write_failed`; both fail with
 * `script_damaged` if the script's text is no longer stored.
 */
export const createScriptStorage = ({
  keyValueStore,
  queue,
  parseBody,
  generateId,
  getCurrentDate,
}) => {
  const reader = createScriptReader({
    keyValueStore,
    parseBody,
    getCurrentDate,
  });
  const writer = createScriptWriter({ keyValueStore, reader });
  // A Prompter that is open during a replacement still saves positions in the old text.
  let lastReplacement = null;

  const updateRecord = (id, writeUpdate, getChanges) =>
    queue.enqueueWrite(async () => {
      const { record, damagedJson } = await reader.readRecord(id);
      if (!record) {
        return createFailure('script_damaged');
      }
      await writeUpdate({
        record: { ...record, ...getChanges() },
        damagedJson,
      });
      return createSuccess();
    });

  /** The value is `{ summaries, damagedCount }`, most recently opened first. */
  const listScripts = () =>
    queue.enqueueRead(async () => {
      const { summaries, damagedCount } = await reader.readIndex();
      return createSuccess({
        summaries: sortByLastOpened(summaries),
        damagedCount,
      });
    });

  /** The value is `{ script, parsedScript }`. */
  const openScript = id =>
    queue.enqueueRead(async () => {
      const { record } = await reader.readRecord(id);
      const parsedScript = record && (await reader.readParsedScript(record));
      if (!parsedScript) {
        return createFailure('script_damaged');
      }
      const { lastPosition, ...fields } = record;
      const lastPositionToken = decodePosition(parsedScript, lastPosition);
      return createSuccess({
        script: { ...fields, lastPositionToken },
        parsedScript,
      });
    });

  const markScriptOpened = id =>
    updateRecord(id, writer.writeScript, () => ({
      lastOpenedAt: getCurrentDate().toISOString(),
    }));

  /** Saves `tokenIndex`, the next token to read. A finished script reopens at token 0. */
  const savePosition = (id, parsedScript, tokenIndex) =>
    updateRecord(id, writer.writeRecord, () => {
      const isInScript =
        tokenIndex > 0 && tokenIndex < parsedScript.tokens.count;
      const storedScript =
        lastReplacement?.id === id
          ? lastReplacement.parsedScript
          : parsedScript;
      const storedToken = isInScript
        ? transferPosition(parsedScript, tokenIndex, storedScript)
        : 0;
      return getPositionFields(storedScript, storedToken);
    });

  const setReadingLanguage = (id, readingLanguage) =>
    updateRecord(id, writer.writeRecord, () => ({ readingLanguage }));

  /** Also fails with `invalid_title`. */
  const renameScript = async (id, title) => {
    const validation = validateTitle(title);
    if (!validation.ok) {
      return createFailure('invalid_title');
    }
    return updateRecord(id, writer.writeScript, () => ({
      title: validation.value,
    }));
  };

  /** Deletes a script, damaged or not, and its font size override. */
  const deleteScript = id =>
    queue.enqueueWrite(async () => {
      await writer.removeScript(id);
      return createSuccess();
    });

  /** Stores `draft` as a new script. The value is its id. */
  const addScript = (draft, { fallbackLanguage = FALLBACK_LANGUAGE } = {}) =>
    queue.enqueueWrite(async () => {
      const id = generateId();
      const date = getCurrentDate();
      const record = createRecord({ id, draft, fallbackLanguage, date });
      await writer.writeScript({ record, body: draft.body });
      return createSuccess(id);
    });

  /**
   * The value is `{ id, title, isUnchanged }` for a script with the file name of `draft`,
   * or null. Among several, one with the same text wins, then the most recently opened.
   */
  const findScriptByFileName = draft =>
    queue.enqueueRead(async () => {
      if (draft.fileName === '') {
        return createSuccess(null);
      }
      const { summaries } = await reader.readIndex();
      const ids = sortByLastOpened(summaries).map(({ id }) => id);
      const matches = [];
      for (const { record } of await reader.readRecords(ids)) {
        if (record?.fileName.toLowerCase() === draft.fileName.toLowerCase()) {
          const isUnchanged = (await reader.readBody(record.id)) === draft.body;
          matches.push({ id: record.id, title: record.title, isUnchanged });
        }
      }
      return createSuccess(
        matches.find(match => match.isUnchanged) ?? matches[0] ?? null,
      );
    });

  /** Replaces a script's text and keeps its title, reading language and position. */
  const replaceScript = (id, draft) =>
    queue.enqueueWrite(async () => {
      const { record, damagedJson } = await reader.readRecord(id);
      if (!record) {
        return createFailure('script_damaged');
      }
      const { body, fileName, format, detectedLanguage, wordCount } = draft;
      const oldScript = await reader.readParsedScript(record);
      const newScript = parseBody(body, format);
      const tokenIndex = oldScript
        ? transferPosition(
            oldScript,
            decodePosition(oldScript, record.lastPosition),
            newScript,
          )
        : 0;
      await writer.writeScript({
        record: {
          ...record,
          fileName,
          format,
          detectedLanguage,
          wordCount,
          ...getPositionFields(newScript, tokenIndex),
        },
        damagedJson,
        body,
      });
      lastReplacement = { id, parsedScript: newScript };
      return createSuccess(id);
    });

  return {
    listScripts,
    openScript,
    markScriptOpened,
    savePosition,
    setReadingLanguage,
    renameScript,
    deleteScript,
    addScript,
    findScriptByFileName,
    replaceScript,
  };
};
