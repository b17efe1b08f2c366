import { buildQuestion, buildSource } from '../../tests/support/askBuilders.js';
import { createI18n } from '../i18n/createI18n.js';
import { getCaption, getRecognitionTag, listUtterances } from './voice.js';

const CITATION = 'That’s on page 2 of Backgammon rules.';

const listTexts = (overrides) =>
  listUtterances(createI18n('en'), buildQuestion(overrides)).map(({ text }) => text);

const buildSegments = (...texts) => texts.map((text, sourceIndex) => ({ text, sourceIndex }));

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de', 'de-DE'],
  ['es-MX', 'es-MX'],
])('recognises the language %s as %s', (languageTag, expected) => {
  expect(getRecognitionTag(languageTag)).toBe(expected);
});

test('speaks the answer in the rulebook’s language and the page in the user’s', () => {
  const question = buildQuestion({ sources: [buildSource({ lang: 'fr' })] });

  expect(listUtterances(createI18n('en-GB'), question)).toEqual([
    { text: 'There is no limit.', language: 'fr' },
    { text: CITATION, language: 'en' },
  ]);
});

test('splits an answer at sentences but not at abbreviations', () => {
  const answerSegments = buildSegments('Roll, e.g. two dice.\nThen move.');

  expect(listTexts({ answerSegments })).toEqual(['Roll, e.g. two dice.', 'Then move.', CITATION]);
});

test('speaks the caveat before a partial answer', () => {
  expect(listTexts({ status: 'partial', uncoveredText: 'timers' })).toEqual([
    'The rules cover only part of this.',
    'We found nothing on “timers”.',
    'There is no limit.',
    CITATION,
  ]);
});

test('follows each conflicting ruling with its own page', () => {
  const texts = listTexts({
    status: 'conflicting',
    answerSegments: buildSegments('Draw five.', 'Draw six.'),
    sources: [buildSource(), buildSource({ rulebookTitle: 'Second edition' })],
  });

  expect(texts).toEqual([
    'The rulebooks disagree.',
    'Draw five.',
    CITATION,
    'Draw six.',
    'That’s on page 2 of Second edition.',
  ]);
});

test('names a page once, straight after its first passage', () => {
  const texts = listTexts({
    answerSegments: buildSegments('Roll.', 'Move.'),
    sources: [buildSource(), buildSource()],
  });

  expect(texts).toEqual(['Roll.', CITATION, 'Move.']);
});

test('leaves out the incomplete text of a failed answer', () => {
  expect(listTexts({ status: 'failed' })).toEqual(['The answer didn’t come through.']);
});

test('splits a caption after the word being spoken', () => {
  expect(getCaption('There is no limit.', 8)).toEqual({
    spokenText: 'There is',
    remainingText: ' no limit.',
  });
});

test('keeps each word of a long sentence in the caption while it is spoken', () => {
  const text = Array.from({ length: 80 }, (_, index) => `word${index}`).join(' ');

  for (const { 0: word, index } of text.matchAll(/\S+/g)) {
    const { spokenText, remainingText } = getCaption(text, index + word.length);
    expect(spokenText.split(' ').at(-1)).toBe(word);
    expect((spokenText + remainingText).length).toBeLessThanOrEqual(96);
  }
});
