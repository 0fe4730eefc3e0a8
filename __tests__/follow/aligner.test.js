import { createAligner, createInitialState } from '../../src/follow/aligner.js';
import { createFollowContext } from '../../src/follow/followContext.js';
import { parseScript } from '../../src/script/parseScript.js';

/** Returns every object that `root` keeps from being garbage collected. */
const listReachableObjects = root => {
  const objects = new Set([root]);
  for (const object of objects) {
    Object.values(object)
      .filter(value => typeof value === 'object' && value !== null)
      .forEach(value => objects.add(value));
  }
  return [...objects];
};

test('an unbroken reading does not retain the sound nodes of earlier tokens', () => {
  const parsedScript = parseScript(
    'Knead the dough until it feels smooth. '.repeat(100),
    'txt',
  );
  const context = createFollowContext(parsedScript, { language: 'en' });
  const alignWord = createAligner(context);
  let state = createInitialState(-1);
  for (let tokenIndex = 0; tokenIndex <= 500; tokenIndex += 1) {
    const [{ sounds }] = context.lexicon.getReadings(tokenIndex);
    state = alignWord(state, sounds, () => []);
  }

  const retainedTokens = listReachableObjects(state)
    .filter(object => 'sound' in object)
    .map(node => node.tokenIndex);
  expect(state.cursorToken).toBe(500);
  expect(Math.min(...retainedTokens)).toBeGreaterThan(450);
});
