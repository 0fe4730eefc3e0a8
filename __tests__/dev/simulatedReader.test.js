import { createSimulatedReader } from '../../dev/reader/simulatedReader.js';
import { createStandInServices } from '../../test/standIns/standInServices.js';

const FILE = {
  name: 'talk.md',
  content: '# Title\n\nOne two. [smile] Three four. Five six. Seven eight.',
};

// The reader says its first word after 500 ms.
const FIRST_WORD_MS = 500;

let reader;
let recognizer;
let utterances;

beforeEach(async () => {
  jest.useFakeTimers();
  const { services, controls } = createStandInServices();
  recognizer = services.recognizer;
  reader = createSimulatedReader({ controls, isVoskInUse: () => false });
  utterances = [];
  recognizer.onPartial((text, isFinal) => isFinal && utterances.push(text));
  const { value: id } = await controls.addScript(FILE);
  await reader.observeScriptStorage(services.scriptStorage).openScript(id);
  await recognizer.load('fast', 'en');
});

afterEach(() => jest.useRealTimers());

/** Listens to the end, and runs `afterFirstWord` once the reader has begun. */
const listenToEnd = async (afterFirstWord = () => {}) => {
  await recognizer.start();
  await jest.advanceTimersByTimeAsync(FIRST_WORD_MS);
  afterFirstWord();
  await jest.runAllTimersAsync();
};

test('reads sentence by sentence, without headings and cues', async () => {
  await listenToEnd();
  expect(utterances).toEqual([
    'one two',
    'three four',
    'five six',
    'seven eight',
  ]);
});

test('a skip omits the rest of this sentence and the next one', async () => {
  await listenToEnd(reader.controls.skipSentence);
  expect(utterances).toEqual(['one five six', 'seven eight']);
});

test('continues with the next word after interjected text', async () => {
  await listenToEnd(() => reader.controls.interjectText('hang on'));
  expect(utterances.slice(0, 3)).toEqual(['one', 'hang on', 'two']);
});

test('says nothing more once it is disabled', async () => {
  await listenToEnd(() => reader.controls.setReaderEnabled(false));
  expect(utterances).toEqual(['one']);
});

test('a queued take replaces the reading', async () => {
  reader.controls.queueTake({ events: [[1000, 'recorded words', true]] });
  await listenToEnd(() => reader.controls.setReaderEnabled(true));
  expect(utterances).toEqual(['recorded words']);
});
