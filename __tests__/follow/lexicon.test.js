import { createFollowContext } from '../../src/follow/followContext.js';
import { parseScript } from '../../src/script/parseScript.js';

const SPOKEN_FORMS = {
  en: [
    ['1,250', 'one thousand two hundred and fifty'],
    ['1805', 'eighteen oh five'],
    ['2.45', 'two point four five'],
    ['$4.75', 'four dollars and seventy five cents'],
    ['38%', 'thirty eight percent'],
    ['21st', 'twenty first'],
    ['5:05', 'five oh five'],
    ['7:00', "seven o'clock"],
    ['3/4', 'three quarters'],
    ['9-11', 'nine to eleven'],
    ['IV', 'fourth'],
    ['Dr.', 'doctor'],
    ['https://www.example.com/help', 'example dot com slash help'],
    ['sam@example.org', 'sam at example dot org'],
    ['don’t', 'do not'],
    ['R&D', 'r and d'],
    ['salt & oil', 'salt and oil'],
  ],
  es: [
    ['1.250', 'mil doscientos cincuenta'],
    ['200', 'doscientas'],
    ['1998', 'mil novecientos noventa y ocho'],
    ['3,5', 'tres coma cinco'],
    ['12,50 €', 'doce euros con cincuenta'],
    ['70 %', 'setenta por ciento'],
    ['3.ª', 'tercera'],
    ['17:30', 'cinco y media'],
    ['ONG', 'o ene ge'],
    ['ejemplo.es', 'ejemplo punto es'],
  ],
  pt: [
    ['2019', 'dois mil e dezenove'],
    ['2', 'duas'],
    ['3,5', 'três vírgula cinco'],
    ['R$ 12,50', 'doze reais e cinquenta centavos'],
    ['25%', 'vinte e cinco por cento'],
    ['1º', 'primeiro'],
    ['14h30', 'duas e meia'],
    ['CPF', 'cê pê efe'],
    ['exemplo.com.br', 'exemplo ponto com ponto bê erre'],
    ['para', 'pra'],
  ],
  ko: [
    ['2018년', '이천 십 팔 년'],
    ['3시간', '세 시간'],
    ['3.5', '삼 점 오'],
    ['₩5,000', '오천 원'],
    ['70%는', '칠십 퍼센트 는'],
    ['1번째', '첫 번째'],
    ['3:30', '세 시 삼십 분'],
    ['AI가', '에이 아이 가'],
    ['5km', '오 킬로미터'],
    ['example.com', 'example 닷 com'],
  ],
  ja: [
    ['２０１２年', '二千十二年'],
    ['3.5', '三点五'],
    ['¥1,500', '千五百円'],
    ['70％', '七十パーセント'],
    ['第3', '第三'],
    ['3:30', '三時半'],
    ['AI', 'エーアイ'],
    ['1/3', '三分の一'],
    ['example.com', 'example ドット com'],
  ],
};

const createContext = (script, language) =>
  createFollowContext(parseScript(script, 'txt'), { language });

/** Lists the sounds of every way to read the whole script. */
const listScriptSounds = ({ parsedScript, lexicon }) =>
  parsedScript.tokens.starts.reduce(
    (prefixes, _, tokenIndex) =>
      lexicon
        .getReadings(tokenIndex)
        .flatMap(({ sounds }) => prefixes.map(prefix => prefix + sounds)),
    [''],
  );

describe.each(Object.entries(SPOKEN_FORMS))('%s', (language, forms) => {
  test.each(forms)('%s can be read as "%s"', (written, spoken) => {
    const context = createContext(written, language);
    const heardWords = spoken.split(' ').flatMap(context.lexicon.getHeardWords);

    expect(listScriptSounds(context)).toContain(
      heardWords.map(word => word.sounds).join(''),
    );
  });

  test.each([
    '9'.repeat(400),
    '1.2.3-4/5:6,7-8/9-1.2.3',
    '0th',
    '0/0',
    'constructor',
    '٣',
  ])('unusual token %# has a bounded number of readings', written => {
    const readings = createContext(written, language).lexicon.getReadings(0);
    expect(readings.length).toBeGreaterThan(0);
    expect(readings.length).toBeLessThanOrEqual(48);
  });
});
