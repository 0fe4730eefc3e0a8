/** Model-written scripts for the tests, each a file as `{ name, content }`. */
import { readFileSync } from 'node:fs';

/** The first and the last word of each sentence occur nowhere else in the list. */
export const SENTENCES = [
  'Welcome to the spring update from our little workshop.',
  'Orders grew faster than anyone on the team expected.',
  'Customers in the north bought twice as many bicycles.',
  'Repairs now take two days instead of a whole fortnight.',
  'Nobody misses the old paper booking diary.',
  'Summer brings a new cargo frame with a wider basket.',
  'Testing starts on the steep streets behind the harbour.',
  'Volunteers can borrow one for a long weekend.',
  'Autumn is when we move into the larger warehouse.',
  'Painters have already finished the roof and the windows.',
  'Questions are welcome over coffee in the courtyard.',
  'Thank you all for another remarkable season.',
];

export const getLastWord = sentence => sentence.split(' ').at(-1);

const joinSentences = (start, end) => SENTENCES.slice(start, end).join(' ');

export const PLAIN_SCRIPT = {
  name: 'Spring update.txt',
  content: joinSentences(0),
};

export const SHORT_SCRIPT = { name: 'Greeting.txt', content: SENTENCES[0] };

export const MARKDOWN_SCRIPT = {
  name: 'talk.md',
  content: [
    '# Quarterly Update',
    joinSentences(0, 5),
    '## New products',
    joinSentences(5, 8),
    '## Moving house',
    joinSentences(8),
  ].join('\n\n'),
};

export const KOREAN_SCRIPT = {
  name: '인사말.txt',
  content:
    '안녕하세요, 여러분. 오늘 이 자리에 와 주셔서 진심으로 감사합니다. 지금부터 발표를 시작하겠습니다.',
};

export const readSampleScript = name => ({
  name,
  content: readFileSync(
    new URL(`../../../dev/samples/${name}`, import.meta.url),
    'utf8',
  ),
});
