import { LANGUAGE_CODES } from '../../constants/languages.js';
import { pickValidFields } from '../../utils/validation.js';

export const INDEX_KEY = 'scripts';

/** Overwrites a script's values in the transaction that deletes it. */
export const TOMBSTONE = '';

const SCRIPT_KEY = /^script:([^:]+)(?::body)?$/;
const ISO_DATE = /^\d{4}-\d\d-\d\dT/;

export const getRecordKey = id => `script:${id}`;

export const getBodyKey = id => `script:${id}:body`;

/** Returns the script id in a record key or body key, or undefined for any other key. */
export const parseScriptId = key => key.match(SCRIPT_KEY)?.[1];

const isString = value => typeof value === 'string';
const isNonBlankString = value => isString(value) && value.trim() !== '';
const isCount = value => Number.isInteger(value) && value >= 0;
const isLanguage = value => LANGUAGE_CODES.includes(value);
const isIsoDate = value =>
  isString(value) && ISO_DATE.test(value) && !Number.isNaN(Date.parse(value));

/** The fields of an index entry. */
export const SUMMARY_VALIDATORS = {
  id: isNonBlankString,
  title: isNonBlankString,
  detectedLanguage: value => value === null || isLanguage(value),
  wordCount: isCount,
  lastOpenedAt: isIsoDate,
};

/** The fields of a script record. */
export const RECORD_VALIDATORS = {
  ...SUMMARY_VALIDATORS,
  fileName: isString,
  format: value => value === 'txt' || value === 'md',
  readingLanguage: isLanguage,
  lastPositionToken: isCount,
  lastPosition: value =>
    isCount(value?.blockOffset) && isCount(value.offsetInBlock),
  importedAt: isIsoDate,
};

export const getSummary = record => pickValidFields(record, SUMMARY_VALIDATORS);

/** Returns the record of a script that was imported at `date` and has not been read. */
export const createRecord = ({ id, draft, fallbackLanguage, date }) => ({
  id,
  title: draft.title,
  fileName: draft.fileName,
  format: draft.format,
  detectedLanguage: draft.detectedLanguage,
  readingLanguage: draft.detectedLanguage ?? fallbackLanguage,
  wordCount: draft.wordCount,
  lastPositionToken: 0,
  lastPosition: { blockOffset: 0, offsetInBlock: 0 },
  importedAt: date.toISOString(),
  lastOpenedAt: date.toISOString(),
});
