import { parseScript } from '../../src/script/parseScript.js';
import { findTokenAtOffset } from '../../src/script/tokens.js';
import { transferPosition } from '../../src/script/transferPosition.js';

const FERRY = 'The ferry leaves the pier at dawn.';
const GULLS = 'Gulls follow it across the bay.';
const LUNCH = 'We land in time for lunch.';
const REFRAIN = 'Row, row, row the boat.';

/** Parses a body in which "^" marks the reading position. */
const parseMarkedBody = markedBody => {
  const parsedScript = parseScript(markedBody.replace('^', ''), 'txt');
  return {
    parsedScript,
    tokenIndex: findTokenAtOffset(parsedScript, markedBody.indexOf('^')),
  };
};

test.each([
  [
    'text is added before it',
    `${FERRY} ^${GULLS}`,
    `${LUNCH} ${FERRY} ^${GULLS}`,
  ],
  [
    'text is removed before it',
    `${FERRY} ${GULLS} ^${LUNCH}`,
    `${GULLS} ^${LUNCH}`,
  ],
  [
    'text is added on both sides',
    `${FERRY} ^${GULLS}`,
    `Hello. ${FERRY} ^${GULLS} Bye.`,
  ],
  [
    'its sentence moves',
    `${FERRY} ^${GULLS} ${LUNCH}`,
    `${LUNCH} ${FERRY} ^${GULLS}`,
  ],
  [
    'its sentence is removed',
    `${FERRY} Gulls ^follow it. ${LUNCH}`,
    `${FERRY} ^${LUNCH}`,
  ],
  [
    'its sentence is rewritten',
    `${FERRY} Gulls follow ^it. ${LUNCH}`,
    `Hi. ${FERRY} ^Seals swim by. ${LUNCH}`,
  ],
  [
    'punctuation changes around it',
    `${FERRY} Well it's ^late now`,
    `${FERRY} Well, it’s ^late, now!`,
  ],
  [
    'it is in the second refrain',
    `${REFRAIN} ${FERRY} ^${REFRAIN} ${LUNCH}`,
    `Hi. ${REFRAIN} ${FERRY} ^${REFRAIN} ${LUNCH}`,
  ],
  [
    'another refrain is added',
    `${FERRY} ^${REFRAIN} ${LUNCH}`,
    `${REFRAIN} ${FERRY} ^${REFRAIN} ${LUNCH}`,
  ],
  [
    'Japanese text is added',
    '船は朝に出ます。^カモメが湾を渡ります。',
    '皆さん。船は朝に出ます。^カモメが湾を渡ります。',
  ],
  ['the script was unread', `^${FERRY}`, `^${LUNCH} ${FERRY}`],
  ['all unread text is removed', `${FERRY} ^${GULLS}`, `^${FERRY}`],
  ['no text is shared', `${FERRY} ^${GULLS}`, `^${LUNCH}`],
])('transfers the position when %s', (_, oldBody, newBody) => {
  const before = parseMarkedBody(oldBody);
  const after = parseMarkedBody(newBody);
  expect(
    transferPosition(
      before.parsedScript,
      before.tokenIndex,
      after.parsedScript,
    ),
  ).toBe(after.tokenIndex);
});
