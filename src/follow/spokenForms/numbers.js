import { combineAlternatives } from './combine.js';

// Longer digit strings are identifiers, which are read digit by digit.
const MAX_CARDINAL_DIGITS = 13;
// A day of the month may be read as an ordinal without being written as one.
const MAX_DAY_OF_MONTH = 31;

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
const DECIMAL = /^(\d+|\d{1,3}(?:[.,]\d{3})+)[.,](\d+)$/;
const TIME = /^([012]?\d)[:h]([0-5]\d)$/;
const FRACTION = /^([1-9]\d?)\/([1-9]\d?)$/;

const removeSeparators = text => text.replace(/\D/g, '');

/** Returns one digit-by-digit reading for each name of zero. */
const spellDigits = (digits, forms) =>
  forms
    .spellCardinal(0)
    .map(zeroName =>
      [...digits]
        .map(digit =>
          digit === '0' ? zeroName : forms.spellCardinal(Number(digit))[0],
        )
        .join(' '),
    );

const spellInteger = (digits, forms) =>
  digits.length > MAX_CARDINAL_DIGITS
    ? spellDigits(digits, forms)
    : forms.spellCardinal(Number(digits));

/** Returns the readings of the integer `digits` as an ordinal. */
export const spellOrdinal = (digits, forms) =>
  /^[1-9]\d{0,3}$/.test(digits) ? forms.spellOrdinal(Number(digits)) : [];

const spellPlainNumber = (digits, forms) => [
  ...spellInteger(digits, forms),
  ...(Number(digits) <= MAX_DAY_OF_MONTH ? spellOrdinal(digits, forms) : []),
  ...(digits.length > 2 || digits[0] === '0' ? spellDigits(digits, forms) : []),
];

const spellDecimal = ([, whole, fraction], forms) =>
  combineAlternatives(
    spellInteger(removeSeparators(whole), forms),
    forms.decimalWords,
    [...spellDigits(fraction, forms), ...spellInteger(fraction, forms)],
  );

const spellTime = ([, hour, minute], forms) => {
  const hours = spellInteger(hour, forms);
  if (Number(hour) > 12) {
    hours.push(...forms.spellCardinal(Number(hour) - 12));
  }
  const hourPhrases = combineAlternatives(hours, [...forms.hourWords, '']);
  if (minute === '00') {
    return hourPhrases;
  }
  const minutes = [
    ...spellInteger(minute, forms),
    ...(minute[0] === '0' ? spellDigits(minute, forms) : []),
  ];
  return [
    ...combineAlternatives(hourPhrases, minutes, [...forms.minuteWords, '']),
    ...(minute === '30' ? combineAlternatives(hours, forms.halfHourWords) : []),
  ];
};

/**
 * Returns the readings of `text`: digits, optionally divided by `.`, `,`, `:`, `/` or `h`.
 * Separator conventions differ by country, so "1.250" is both an integer and a decimal.
 */
export const spellNumber = (text, forms) => {
  const decimal = DECIMAL.exec(text);
  const time = TIME.exec(text);
  const fraction = FRACTION.exec(text);
  const readings = [
    ...(GROUPED_INTEGER.test(text)
      ? spellInteger(removeSeparators(text), forms)
      : []),
    ...(decimal ? spellDecimal(decimal, forms) : []),
    ...(time ? spellTime(time, forms) : []),
  ];
  if (readings.length > 0) {
    return readings;
  }
  return [
    ...(fraction
      ? forms.spellFraction(Number(fraction[1]), Number(fraction[2]))
      : []),
    ...combineAlternatives(
      ...text.split(/\D/).map(digits => spellPlainNumber(digits, forms)),
    ),
  ];
};

/** Returns the readings of the amount `text` in a currency that is named one of `currencyNames`. */
export const spellMoney = (text, currencyNames, forms) => {
  const optionalNames = [...currencyNames, ''];
  const readings = combineAlternatives(spellNumber(text, forms), optionalNames);
  const [, whole, cents] = DECIMAL.exec(text) ?? [];
  if (cents?.length !== 2) {
    return readings;
  }

  const [centCount] = spellInteger(cents, forms);
  const centPhrases = [
    centCount,
    `${forms.conjunction} ${centCount}`,
    `${forms.conjunction} ${centCount} ${forms.centWord}`,
  ];
  return [
    ...combineAlternatives(
      spellInteger(removeSeparators(whole), forms),
      optionalNames,
      cents === '00' ? [''] : centPhrases,
    ),
    ...(whole === '0' ? [`${centCount} ${forms.centWord}`] : []),
    ...readings,
  ];
};
