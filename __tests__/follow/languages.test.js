import { LANGUAGE_CODES } from '../../src/constants/languages.js';
import { LANGUAGE_PROFILES } from '../../src/follow/languages/index.js';

test.each([
  ['en', 'knead', 'need'],
  ['en', 'write', 'right'],
  ['en', 'whole', 'hole'],
  ['en', 'b', 'bee'],
  ['es', 'hola', 'ola'],
  ['es', 'vaya', 'valla'],
  ['es', 'cocer', 'coser'],
  ['es', 'tuvo', 'tubo'],
  ['es', 'gira', 'jira'],
  ['pt', 'seção', 'sessão'],
  ['pt', 'chá', 'xá'],
  ['pt', 'mal', 'mau'],
  ['pt', 'houve', 'ouve'],
  ['ko', '집에서', '지베서'],
  ['ko', '읽어', '일거'],
  ['ko', '좋아', '조아'],
  ['ko', '개', '게'],
  ['ja', 'パン', 'ぱん'],
  ['ja', 'ﾊﾟﾝ', 'パン'],
  ['ja', '下さい', 'ください'],
  ['ja', '出来る', 'できる'],
  ['ja', 'ＡＩ', 'AI'],
])('%s folds %s and %s to the same sounds', (language, left, right) => {
  const { foldSounds } = LANGUAGE_PROFILES[language];
  expect(foldSounds(left)).toBe(foldSounds(right));
});

test.each([
  ['en', 'ship', 'sip'],
  ['es', 'casa', 'cosa'],
  ['pt', 'faca', 'faça'],
  ['ko', '물', '불'],
  ['ja', 'かき', 'がき'],
])('%s folds %s and %s to different sounds', (language, left, right) => {
  const { foldSounds } = LANGUAGE_PROFILES[language];
  expect(foldSounds(left)).not.toBe(foldSounds(right));
});

test.each(LANGUAGE_CODES)('%s names all 26 Latin letters', language => {
  expect(
    LANGUAGE_PROFILES[language].spokenForms.letterNames.split(' '),
  ).toHaveLength(26);
});
