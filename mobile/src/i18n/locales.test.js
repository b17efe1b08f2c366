import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SUPPORTED_LANGUAGES } from '../lib/language.js';
import { createI18n } from './createI18n.js';

const i18n = createI18n('en');

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const listTexts = (language) => flattenTexts(i18n.getResourceBundle(language, 'translation'));

/** Maps each key to the names that its text interpolates. A singular may spell out its count. */
function mapPlaceholders(language) {
  const listNames = (text) =>
    [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();
  return Object.fromEntries(listTexts(language).map(([key, text]) => [key, listNames(text)]));
}

function readProductSource() {
  return ['../../app', '..']
    .map((directory) => path.join(__dirname, directory))
    .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => path.join(root, name)))
    .filter((filePath) => /\.jsx?$/.test(filePath) && !/\.test\.|generated/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

const source = readProductSource();
const definedKeys = listTexts('en').map(([key]) => key.replace(/_\w+$/, ''));

test.each(SUPPORTED_LANGUAGES.slice(1))(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(mapPlaceholders(language)).toEqual(mapPlaceholders('en'));
  },
);

test('every key that the source names is defined', () => {
  const subjects = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const usedKeys = source.match(new RegExp(`(?<=')(${subjects})(\\.\\w+)+(?=')`, 'g'));

  expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every defined key is used', () => {
  const templatePrefixes = source.match(/(?<=`)(\w+\.){2,}(?=\$\{)/g);
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    source.includes(`"${key}"`) ||
    /(^|\.)errors\./.test(key) ||
    templatePrefixes.some((prefix) => key.startsWith(prefix));

  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
});

// The server suggests a question only after checking that this wording gets an answer.
test.each(SUPPORTED_LANGUAGES)(
  'the server has the %s wording of each suggested question',
  (language) => {
    const topicsPath = path.join(__dirname, '../../../backend/internal/answer/topics.go');
    const serverSource = readFileSync(topicsPath, 'utf8');
    const texts = Object.values(i18n.getResourceBundle(language, 'translation').ask.topics);

    expect(texts.filter((text) => !serverSource.includes(text.replace(/\s/g, ' ')))).toEqual([]);
  },
);
