import { normalizeSearchText } from '../text.js';

const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const NUMBER_PATTERN = /^[\s($€£.,/-]*\d[\d\s.,:/%$€£)+-]*$/;
const BOOLEAN_PATTERN = /^(true|false|wahr|falsch|vrai|faux|verdadero|falso)$/;
const MONTH_NAMES = [
  'january february march april may june july august september october november december',
  'januar februar marz mrz april mai juni juli august september oktober november dezember',
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
].flatMap((names) => names.split(' '));
/** As in "1e5", "7 pm" and "5 de mayo". */
const NUMBER_WORDS = ['e', 'am', 'pm', 'de'];

const isMonth = (word) => word.length >= 3 && MONTH_NAMES.some((name) => name.startsWith(word));

function isNumberOrDate(text) {
  const remainder = text.replace(/[a-z]+/g, (word) =>
    NUMBER_WORDS.includes(word) || isMonth(word) ? '' : word,
  );
  return NUMBER_PATTERN.test(remainder);
}

/**
 * Prefixes an apostrophe to `text` that a spreadsheet in one of the app's languages would run as a
 * formula, or read as a number, a date, a time or a boolean.
 */
export function protectText(text) {
  const normalizedText = normalizeSearchText(text);
  const isConverted =
    FORMULA_PATTERN.test(text) ||
    BOOLEAN_PATTERN.test(normalizedText) ||
    (/\d/.test(text) && isNumberOrDate(normalizedText));
  return isConverted ? `'${text}` : text;
}
