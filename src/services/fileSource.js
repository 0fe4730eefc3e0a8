// Many Android providers report a .md file as application/octet-stream.
const ANDROID_MIME_TYPES = ['text/*', 'application/octet-stream'];
const IOS_TYPE_IDENTIFIERS = [
  'public.plain-text',
  'net.daringfireball.markdown',
];

// The second code comes from a double tap, while the first picker is still open.
const PICKER_DISMISSAL_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];

// The directories of the app's container into which iOS copies a file for "Open with".
const IOS_INBOX_FILE =
  /\/Data\/Application\/[^/]+\/(?:Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

/**
 * @typedef {object} SourceFile
 * @property {string|null} name
 * @property {number|null} size In bytes.
 * @property {string|null} mimeType
 * @property {(maxBytes: number) => Promise<string>} readBase64 Reads at most `maxBytes`.
 * @property {() => Promise<void>} release Deletes the app's temporary copy, if there is one.
 */

/**
 * Creates the phone's source of files to import. Its functions reject on failure.
 * @param {object} dependencies
 * @param {object} dependencies.documentPicker `pick` and `isKnownType` of the picker library.
 * @param {object} dependencies.fileSystem `FileSystem` of react-native-file-access.
 * @param {object} dependencies.contentReader Reads Android's content:// URIs.
 * @param {{ OS: string }} dependencies.platform React Native's `Platform`.
 */
export const createFileSource = ({
  documentPicker,
  fileSystem,
  contentReader,
  platform,
}) => {
  const isIos = platform.OS === 'ios';

  const getPickerOptions = () => {
    if (!isIos) {
      return { mode: 'open', type: ANDROID_MIME_TYPES };
    }
    // Another installed app can own the extension under its own identifier.
    const { UTType } = documentPicker.isKnownType({
      kind: 'extension',
      value: 'md',
    });
    const identifiers = [...IOS_TYPE_IDENTIFIERS, UTType].filter(Boolean);
    return { mode: 'import', type: [...new Set(identifiers)] };
  };

  const openContentFile = (uri, { name, size, mimeType }) => ({
    name,
    size,
    mimeType,
    readBase64: maxBytes => contentReader.readContentBase64(uri, maxBytes),
    // Unlinking a content:// URI would delete the reader's own file.
    release: () => Promise.resolve(),
  });

  const openLocalFile = async (uri, { mimeType, isTemporaryCopy }) => {
    const { filename, size } = await fileSystem.stat(uri);
    return {
      name: filename,
      size,
      mimeType,
      // readFileChunk pads with zeros on Android, so only whole files are read.
      readBase64: async maxBytes => {
        if (size > maxBytes) {
          throw new RangeError(`size ${size} exceeds maxBytes ${maxBytes}`);
        }
        return fileSystem.readFile(uri, 'base64');
      },
      release: async () => {
        if (isTemporaryCopy) {
          await fileSystem.unlink(uri);
        }
      },
    };
  };

  const showPicker = async () => {
    try {
      const [selection] = await documentPicker.pick(getPickerOptions());
      return selection;
    } catch (error) {
      if (PICKER_DISMISSAL_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  };

  /** @returns {Promise<SourceFile|null>} null if the reader cancels. */
  const pickFile = async () => {
    const selection = await showPicker();
    if (!selection) {
      return null;
    }
    const { uri, name, size, type: mimeType } = selection;
    return uri.startsWith('content://')
      ? openContentFile(uri, { name, size, mimeType })
      : openLocalFile(uri, { mimeType, isTemporaryCopy: isIos });
  };

  /** @returns {Promise<SourceFile>} The file at a content:// or file:// `uri`. */
  const openUri = async uri => {
    if (uri.startsWith('content://')) {
      return openContentFile(uri, await contentReader.getContentMetadata(uri));
    }
    if (!uri.startsWith('file://')) {
      throw new TypeError('uri must have the content or file scheme');
    }
    return openLocalFile(uri, {
      mimeType: null,
      isTemporaryCopy: isIos && IOS_INBOX_FILE.test(decodeURIComponent(uri)),
    });
  };

  return { pickFile, openUri };
};
