/* eslint-env browser */

const encodeBase64 = bytes =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

/**
 * Creates a SourceFile.
 * @param {object} file
 * @param {string|Uint8Array} file.content A string is encoded as UTF-8.
 * @param {number|null} [file.size] The size to report; the real size by default.
 */
const createMemoryFile = ({ name = null, mimeType = null, content, size }) => {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    mimeType,
    size: size === undefined ? bytes.length : size,
    readBase64: async maxBytes => encodeBase64(bytes.subarray(0, maxBytes)),
    release: async () => {},
  };
};

/**
 * Creates a file source over in-memory files, each `{ name, content, mimeType?, size? }`.
 * `queuePickedFile(file)` sets the picker's next selection; with none queued, the picker
 * is cancelled. `addFileAtUri(uri, file)` makes a file available to `openUri`.
 */
export const createMemoryFileSource = () => {
  const pickedFiles = [];
  const filesByUri = new Map();

  return {
    pickFile: async () => pickedFiles.shift() ?? null,
    openUri: async uri => {
      if (!filesByUri.has(uri)) {
        throw new Error(`No file was added at uri ${uri}`);
      }
      return filesByUri.get(uri);
    },
    queuePickedFile: file => {
      pickedFiles.push(createMemoryFile(file));
    },
    addFileAtUri: (uri, file) => {
      filesByUri.set(uri, createMemoryFile(file));
    },
  };
};
