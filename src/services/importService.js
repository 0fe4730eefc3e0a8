import { MAX_SCRIPT_BYTES } from '../constants/script.js';
import { cleanText } from '../script/cleanText.js';
import { describeScript } from '../script/describeScript.js';
import { getFileFormat, inferTextFormat } from '../script/format.js';
import { createFailure, createSuccess } from '../utils/result.js';

// TextEdit and WordPad save rich text by default, whatever the file is then named.
const RICH_TEXT_SIGNATURE = '{\\rtf1';

/** Returns the text in a binary string, or null if the bytes are not valid UTF-8. */
const decodeUtf8 = bytes => {
  try {
    return decodeURIComponent(escape(bytes));
  } catch {
    return null;
  }
};

const exceedsSizeLimit = text =>
  text.length > MAX_SCRIPT_BYTES ||
  new TextEncoder().encode(text).length > MAX_SCRIPT_BYTES;

const catchReadFailure = async readDraft => {
  try {
    return await readDraft();
  } catch {
    return createFailure('read_failed');
  }
};

/**
 * Creates the service that turns a file or the clipboard into a stored script.
 *
 * The `read*` functions resolve to a result with a draft,
 * `{ title, fileName, format, body, detectedLanguage, wordCount }`, and store nothing.
 * They fail with `unsupported_type`, `file_too_large`, `unsupported_encoding`,
 * `script_empty` or `read_failed`.
 */
export const createImportService = ({
  scriptStorage,
  parseBody,
  fileSource,
  readClipboardText,
}) => {
  const createDraft = ({ body, fileName, format }) => {
    const parsedScript = parseBody(body, format);
    if (parsedScript.tokens.count === 0) {
      return createFailure('script_empty');
    }
    const description = describeScript(parsedScript, fileName);
    return createSuccess({ ...description, fileName, format, body });
  };

  const readSourceFile = async file => {
    const fileName = cleanText(file.name ?? '').trim();
    const format = getFileFormat(fileName, file.mimeType);
    if (!format) {
      return createFailure('unsupported_type');
    }
    if (file.size > MAX_SCRIPT_BYTES) {
      return createFailure('file_too_large');
    }
    // A provider can omit or understate the size; one extra byte reveals the excess.
    const bytes = atob(await file.readBase64(MAX_SCRIPT_BYTES + 1));
    if (bytes.length > MAX_SCRIPT_BYTES) {
      return createFailure('file_too_large');
    }
    if (bytes.startsWith(RICH_TEXT_SIGNATURE)) {
      return createFailure('unsupported_type');
    }
    const text = decodeUtf8(bytes);
    // NUL is valid UTF-8, but in a text file it means UTF-16 without a byte order mark.
    if (text === null || text.includes('\0')) {
      return createFailure('unsupported_encoding');
    }
    return createDraft({ body: cleanText(text), fileName, format });
  };

  const readAndReleaseFile = async file => {
    try {
      return await readSourceFile(file);
    } finally {
      // A temporary copy that cannot be deleted does not fail the import.
      await Promise.allSettled([file.release()]);
    }
  };

  return {
    /** Calls `onPickerClosed` before reading. The value is null if the picker is cancelled. */
    readPickedFile: onPickerClosed =>
      catchReadFailure(async () => {
        const file = await fileSource.pickFile();
        onPickerClosed?.();
        return file ? readAndReleaseFile(file) : createSuccess(null);
      }),

    readFileAtUri: uri =>
      catchReadFailure(async () =>
        readAndReleaseFile(await fileSource.openUri(uri)),
      ),

    /** Also fails with `clipboard_empty`. The draft's `fileName` is ''. */
    readClipboard: () =>
      catchReadFailure(async () => {
        const text = (await readClipboardText()) ?? '';
        if (exceedsSizeLimit(text)) {
          return createFailure('file_too_large');
        }
        const body = cleanText(text);
        if (body.trim() === '') {
          return createFailure('clipboard_empty');
        }
        const format = inferTextFormat(body);
        return createDraft({ body, fileName: '', format });
      }),

    findExistingScript: scriptStorage.findScriptByFileName,
    saveDraft: scriptStorage.addScript,
    replaceScript: scriptStorage.replaceScript,
  };
};
