import { applyAnswerEvent, countMainSegments, resetAnswer } from './questions.js';

function buildSegments(tokens) {
  const applyToken = (question, token) => applyAnswerEvent(question, 'token', token);
  return tokens.reduce(applyToken, resetAnswer({})).answerSegments;
}

const listMainTexts = (segments) =>
  segments.slice(0, countMainSegments(segments)).map(({ text }) => text);

test('the main answer ends with the paragraph of its last ruling', () => {
  const segments = buildSegments([
    { text: 'Ruling.', isRuling: true },
    { text: ' Context.' },
    { text: '\n\n' },
    { text: 'Weaker match.' },
  ]);

  expect(listMainTexts(segments)).toEqual(['Ruling.', ' Context.']);
});

test('an answer without a ruling is all main answer', () => {
  const segments = buildSegments([{ text: 'Step one.' }, { text: '\n\nStep two.' }]);

  expect(listMainTexts(segments)).toHaveLength(2);
});
