import { createFollower } from '../../src/follow/follower.js';
import { parseScript } from '../../src/script/parseScript.js';
import {
  BREAD_SCRIPT,
  createReader,
} from '../../test/fixtures/follow/reader.js';

const PASSAGE = 'Seven purple herons waited beside the frozen canal';
const buildFiller = count => `${BREAD_SCRIPT} `.repeat(count);

test.each([
  ['a page', 5],
  ['1 MB', 3300],
])('follows a skip of %s', (_, fillerCount) => {
  const reader = createReader(
    `${buildFiller(fillerCount)}${PASSAGE} all night.`,
  );
  reader.speakUtterances('knead the dough', PASSAGE.toLowerCase());
  expect(reader.getCursorText()).toBe('canal');
});

test('finds a distant passage from rest', () => {
  const reader = createReader(`${buildFiller(5)}${PASSAGE} all night.`);
  reader.speakUtterances(PASSAGE.toLowerCase());
  expect(reader.getCursorText()).toBe('canal');
});

test('three words do not move the cursor beyond the window', () => {
  const reader = createReader(`${buildFiller(5)}${PASSAGE} all night.`);
  reader.speakUtterances('knead the dough', 'seven purple herons');
  expect(reader.getCursorText()).toBe('dough');
});

describe('a passage that occurs twice', () => {
  const SCRIPT = `${buildFiller(3)}${PASSAGE} all night. ${buildFiller(
    3,
  )}${PASSAGE} before sunrise came.`;

  test('holds the cursor while it is ambiguous', () => {
    const reader = createReader(SCRIPT);
    reader.speakUtterances('knead the dough', PASSAGE.toLowerCase());
    expect(reader.getCursorText()).toBe('dough');
  });

  test('moves the cursor once the following words decide', () => {
    const reader = createReader(SCRIPT);
    reader.speakUtterances(
      'knead the dough',
      `${PASSAGE.toLowerCase()} before sunrise`,
    );
    expect(reader.getCursorText()).toBe('sunrise');
  });
});

describe('an incomplete index', () => {
  const createLongFollower = () =>
    createFollower(parseScript(buildFiller(100), 'txt'), { language: 'en' });

  test('takes more than one slice for a long script', () => {
    expect(createLongFollower().buildIndexSlice()).toBe(false);
  });

  test('does not prevent following', () => {
    expect(
      createLongFollower().processHypothesis('knead the dough', false, 0)
        .cursorToken,
    ).toBe(2);
  });
});
