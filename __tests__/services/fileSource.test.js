import { createFileSource } from '../../src/services/fileSource.js';

const CONTAINER_URI =
  'file:///private/var/mobile/Containers/Data/Application/0A1B';
const PICKER_COPY_URI = `${CONTAINER_URI}/tmp/com.cuewren-Inbox/talk.md`;
const CONTENT_URI = 'content://documents/7';
const METADATA = { name: 'talk.md', size: 2, mimeType: 'text/markdown' };

const createTestSource = (OS, pickedUri) => {
  const documentPicker = {
    pick: jest
      .fn()
      .mockResolvedValue([
        { uri: pickedUri, name: 'talk.md', size: 2, type: 'text/markdown' },
      ]),
    isKnownType: () => ({ UTType: 'com.example.markdown' }),
  };
  const fileSystem = {
    stat: async () => ({ filename: 'talk.md', size: 2 }),
    readFile: jest.fn().mockResolvedValue('SGk='),
    unlink: jest.fn().mockResolvedValue(),
  };
  const contentReader = {
    getContentMetadata: async () => METADATA,
    readContentBase64: jest.fn().mockResolvedValue('SGk='),
  };
  const dependencies = { documentPicker, fileSystem, contentReader };
  return {
    ...dependencies,
    ...createFileSource({ ...dependencies, platform: { OS } }),
  };
};

describe('the picker', () => {
  test.each([
    ['android', { mode: 'open', type: ['text/*', 'application/octet-stream'] }],
    [
      'ios',
      {
        mode: 'import',
        type: [
          'public.plain-text',
          'net.daringfireball.markdown',
          'com.example.markdown',
        ],
      },
    ],
  ])('is filtered to text files on %s', async (OS, expectedOptions) => {
    const source = createTestSource(OS, CONTENT_URI);
    await source.pickFile();
    expect(source.documentPicker.pick).toHaveBeenCalledWith(expectedOptions);
  });

  test.each([
    ['android', CONTENT_URI],
    ['ios', PICKER_COPY_URI],
  ])('reports the metadata of the selection on %s', async (OS, uri) => {
    expect(await createTestSource(OS, uri).pickFile()).toMatchObject(METADATA);
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves to null on %s',
    async code => {
      const source = createTestSource('ios');
      source.documentPicker.pick.mockRejectedValue({ code });
      expect(await source.pickFile()).toBeNull();
    },
  );

  test('rejects on any other error', async () => {
    const source = createTestSource('ios');
    source.documentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(source.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('reading', () => {
  test('passes the byte limit to the content reader', async () => {
    const source = createTestSource('android');
    await (await source.openUri(CONTENT_URI)).readBase64(9);
    expect(source.contentReader.readContentBase64).toHaveBeenCalledWith(
      CONTENT_URI,
      9,
    );
  });

  test('reads a local file as base64', async () => {
    const source = createTestSource('ios');
    await (await source.openUri(PICKER_COPY_URI)).readBase64(9);
    expect(source.fileSystem.readFile).toHaveBeenCalledWith(
      PICKER_COPY_URI,
      'base64',
    );
  });

  test('refuses to read a local file over the byte limit', async () => {
    const file = await createTestSource('ios').openUri(PICKER_COPY_URI);
    await expect(file.readBase64(1)).rejects.toThrow(RangeError);
  });

  test('rejects a URI with another scheme', async () => {
    await expect(
      createTestSource('ios').openUri('cuewren://talk.md'),
    ).rejects.toThrow(TypeError);
  });
});

describe('release', () => {
  test('deletes the copy that the iOS picker made', async () => {
    const source = createTestSource('ios', PICKER_COPY_URI);
    await (await source.pickFile()).release();
    expect(source.fileSystem.unlink).toHaveBeenCalledWith(PICKER_COPY_URI);
  });

  test('keeps a file picked on Android', async () => {
    const source = createTestSource('android', CONTENT_URI);
    await (await source.pickFile()).release();
    expect(source.fileSystem.unlink).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', `${CONTAINER_URI}/Documents/Inbox/my%20talk.md`, 1],
    ['ios', PICKER_COPY_URI, 1],
    ['ios', 'file:///private/var/mobile/iCloud/Documents/Inbox/talk.md', 0],
    ['ios', `${CONTAINER_URI}/Documents/Inbox/..%2Ftalk.md`, 0],
    ['android', 'file:///sdcard/Documents/Inbox/talk.md', 0],
    ['android', CONTENT_URI, 0],
  ])('on %s unlinks %s %i times', async (OS, uri, expectedCount) => {
    const source = createTestSource(OS);
    await (await source.openUri(uri)).release();
    expect(source.fileSystem.unlink).toHaveBeenCalledTimes(expectedCount);
  });
});
