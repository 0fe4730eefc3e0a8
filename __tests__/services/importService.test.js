import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { MAX_SCRIPT_BYTES } from '../../src/constants/script.js';
import { createTestLibrary } from '../../test/support/testLibrary.js';

const readFixture = name =>
  readFileSync(join(__dirname, '../../test/fixtures/imports', name));

const pickFile = file => createTestLibrary().pickFile(file);

const pasteText = text =>
  createTestLibrary({
    readClipboardText: async () => text,
  }).importService.readClipboard();

/** Picks a SourceFile whose functions are mocks, and resolves to `{ file, result }`. */
const pickMockFile = async overrides => {
  const file = {
    name: 'talk.txt',
    size: 5,
    mimeType: null,
    readBase64: jest.fn().mockResolvedValue(btoa('Hello')),
    release: jest.fn().mockResolvedValue(),
    ...overrides,
  };
  const { importService } = createTestLibrary({
    fileSource: { pickFile: async () => file },
  });
  return { file, result: await importService.readPickedFile() };
};

describe('files as people save them', () => {
  const KOREAN_TEXT =
    '반갑습니다. 오늘은 자전거 타이어를 교체하는 순서를 알려 드리겠습니다.';

  test.each([
    ['lesson.md', 'Fixing a Flat Tyre', 'en', 48],
    ['notepad.TXT', 'notepad', 'en', 10],
    ['korean.txt', 'korean', 'ko', 8],
    ['japanese.txt', 'japanese', 'ja', 15],
    ['spanish.txt', 'spanish', 'es', 13],
    ['portuguese.txt', 'portuguese', 'pt', 12],
  ])('describes %s', async (name, title, detectedLanguage, wordCount) => {
    const { value } = await pickFile({ name, content: readFixture(name) });
    expect(value).toMatchObject({ title, detectedLanguage, wordCount });
  });

  test.each([
    [
      'notepad.TXT',
      ['Here’s the wheel – and the pump.', 'Start with the valve.'],
    ],
    ['korean-nfd.txt', [KOREAN_TEXT]],
    [
      'lesson.md',
      [
        'Fixing a Flat Tyre',
        'Welcome back to the workshop. [smile] Today we take off a wheel, find the puncture and ride away in ten minutes.',
        'What you need',
        '• Two levers & a pump',
        '• A patch kit',
        'Part · Cost',
        'Tube · $6',
        'Never use a screwdriver.',
        '[Fifteen on a rear wheel.]',
      ],
    ],
  ])('shows the text of %s', async (name, expectedLines) => {
    const library = createTestLibrary();
    const id = await library.importFile(name, readFixture(name));
    expect(await library.readRemainingText(id)).toBe(expectedLines.join('\n'));
  });

  test.each([
    'korean-cp949.txt',
    'japanese-shift-jis.txt',
    'spanish-windows-1252.txt',
    'spanish-utf-16.txt',
    'english-utf-16-no-bom.txt',
  ])('rejects the encoding of %s', async name => {
    const { code } = await pickFile({ name, content: readFixture(name) });
    expect(code).toBe('unsupported_encoding');
  });

  test('accepts a replacement character that is part of the text', async () => {
    const { value } = await pickFile({ name: 'a.txt', content: 'a \ufffd' });
    expect(value.body).toBe('a \ufffd');
  });

  test.each([
    ['script_empty', 'a.txt', ''],
    ['script_empty', 'a.txt', '\ufeff \r\n\t\u3000'],
    ['script_empty', 'a.md', '<!-- later -->\n\n***\n#'],
    ['unsupported_type', 'a.txt', '{\\rtf1\\ansi Hello}'],
  ])('gives %s for %s containing %j', async (expectedCode, name, content) => {
    expect((await pickFile({ name, content })).code).toBe(expectedCode);
  });

  test('ignores code blocks when it detects the language', async () => {
    const content = `${KOREAN_TEXT}\n~~~\n${'for item in the_list\n'.repeat(
      20,
    )}~~~`;
    const { value } = await pickFile({ name: 'a.md', content });
    expect(value.detectedLanguage).toBe('ko');
  });

  test('any bytes give a draft with words or a named error', async () => {
    const anyContent = fc.oneof(
      fc.uint8Array(),
      fc.string({ unit: 'binary' }),
      fc.string({ size: 'medium' }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('a.txt', 'a.md'),
        anyContent,
        async (name, content) => {
          const { ok, value, code } = await pickFile({ name, content });
          return ok
            ? value.wordCount > 0
            : ['unsupported_encoding', 'script_empty'].includes(code);
        },
      ),
      { seed: 20270109, numRuns: 500 },
    );
  });
});

describe('file type', () => {
  test.each([
    ['a.MD', 'application/octet-stream', 'md'],
    ['a.markdown', null, 'md'],
    ['a.txt', 'text/markdown', 'txt'],
    [null, 'text/markdown', 'md'],
    ['Talk v1.2', 'text/plain; charset=utf-8', 'txt'],
  ])('reads %s of type %s as %s', async (name, mimeType, expectedFormat) => {
    const { value } = await pickFile({ name, mimeType, content: 'Hello' });
    expect(value.format).toBe(expectedFormat);
  });

  test.each([
    ['a.csv', 'text/plain'],
    [null, 'application/pdf'],
    [null, null],
  ])('rejects %s of type %s', async (name, mimeType) => {
    const { code } = await pickFile({ name, mimeType, content: 'Hello' });
    expect(code).toBe('unsupported_type');
  });
});

describe('title', () => {
  test.each([
    ['keeps the inner dots of a file name', 'talk.v1.2.txt', 'Hi', 'talk.v1.2'],
    ['composes a file name', '발표.txt'.normalize('NFD'), 'Hi', '발표'],
    ['falls back to the first words', '.txt', 'Good evening.', 'Good evening.'],
    [
      'truncates a long H1',
      'a.md',
      `# ${'a'.repeat(200)}`,
      `${'a'.repeat(119)}…`,
    ],
  ])('%s', async (_, name, content, expectedTitle) => {
    expect((await pickFile({ name, content })).value.title).toBe(expectedTitle);
  });
});

describe('size limit', () => {
  test('accepts exactly 1 MB', async () => {
    const content = 'a'.repeat(MAX_SCRIPT_BYTES);
    expect((await pickFile({ name: 'a.txt', content })).ok).toBe(true);
  });

  test.each([MAX_SCRIPT_BYTES + 1, null, 0])(
    'rejects one more byte when the reported size is %s',
    async size => {
      const content = 'a'.repeat(MAX_SCRIPT_BYTES + 1);
      const { code } = await pickFile({ name: 'a.txt', content, size });
      expect(code).toBe('file_too_large');
    },
  );

  test('rejects a 2 GB file without reading it', async () => {
    const { file, result } = await pickMockFile({ size: 2 ** 31 });
    expect(result.code).toBe('file_too_large');
    expect(file.readBase64).not.toHaveBeenCalled();
  });

  test('reads one byte past the limit at most when the size is unknown', async () => {
    const { file } = await pickMockFile({ size: null });
    expect(file.readBase64).toHaveBeenCalledWith(MAX_SCRIPT_BYTES + 1);
  });
});

describe('file access', () => {
  const rejectAccess = () => Promise.reject(new Error('EACCES'));

  test('a cancelled picker is not an error', async () => {
    const { importService } = createTestLibrary();
    expect(await importService.readPickedFile()).toEqual({
      ok: true,
      value: null,
    });
  });

  test('a failed read gives read_failed', async () => {
    const { result } = await pickMockFile({ readBase64: rejectAccess });
    expect(result.code).toBe('read_failed');
  });

  test.each([
    ['an accepted file', {}],
    ['a rejected file', { name: 'a.pdf' }],
    ['an unreadable file', { readBase64: rejectAccess }],
  ])('releases %s', async (_, overrides) => {
    const { file } = await pickMockFile(overrides);
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  test('a failed release does not fail the import', async () => {
    const { result } = await pickMockFile({ release: rejectAccess });
    expect(result.ok).toBe(true);
  });

  test('reads the file at a URI', async () => {
    const { importService, fileSource } = createTestLibrary();
    fileSource.addFileAtUri('content://a/1', { name: 'a.md', content: '# Hi' });
    const { value } = await importService.readFileAtUri('content://a/1');
    expect(value.title).toBe('Hi');
  });

  test('a URI that cannot be opened gives read_failed', async () => {
    const { importService } = createTestLibrary();
    expect((await importService.readFileAtUri('content://a/2')).code).toBe(
      'read_failed',
    );
  });
});

describe('clipboard', () => {
  test.each([
    ['Good evening.\r\nSit down.', 'txt', 'Good evening.'],
    ['# Toast\nRaise a glass.', 'md', 'Toast'],
    ['Be **bold** now', 'md', 'Be bold now'],
    ['# 1 reason to stay', 'txt', '# 1 reason to stay'],
  ])('reads %j as %s, titled %j', async (text, format, title) => {
    expect((await pasteText(text)).value).toMatchObject({ format, title });
  });

  test.each(['', ' \n', null])('gives clipboard_empty for %j', async text => {
    expect((await pasteText(text)).code).toBe('clipboard_empty');
  });

  test('measures the size limit in UTF-8 bytes', async () => {
    const text = '가'.repeat(MAX_SCRIPT_BYTES / 2);
    expect((await pasteText(text)).code).toBe('file_too_large');
  });
});
