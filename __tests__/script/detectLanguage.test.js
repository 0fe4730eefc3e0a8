import { detectLanguage } from '../../src/script/detectLanguage.js';

test.each([
  ['en', 'Let’s look at how a bicycle pump works.'],
  ['es', 'Vamos a hablar de lo que pasa en el taller.'],
  ['pt', 'Vamos falar do que acontece na oficina.'],
  ['pt', 'NÃO É PRECISO TROCAR O PNEU INTEIRO.'],
  ['ko', '오늘은 React Native로 앱을 만드는 방법을 배웁니다.'],
  ['ja', '今日はReact Nativeでアプリを作ります。'],
])('detects %s in %j', (expected, text) => {
  expect(detectLanguage(text)).toBe(expected);
});

test.each([
  ['19 letters', `${'가'.repeat(19)} 12345`, null],
  ['20 letters', '가'.repeat(20), 'ko'],
  ['exactly 30% Hangul', `${'가'.repeat(9)} ${'the '.repeat(7)}`, 'en'],
  ['over 30% Hangul', `${'가'.repeat(10)} ${'the '.repeat(7)}`, 'ko'],
  ['a tie between stopwords', 'que para como porque todos', null],
  ['no stopwords', 'Добрый вечер, дорогие друзья', null],
])('handles %s', (_, text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

test('samples the whole of a long text, not only its start', () => {
  const text =
    'This is the preface. '.repeat(4000) +
    'Los días del año son muy largos. '.repeat(12000);
  expect(detectLanguage(text)).toBe('es');
});
