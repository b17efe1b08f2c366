import { normalizeSearchText } from './text.js';

test.each([
  ['  Corner   CAFÉ ', 'corner cafe'],
  ['Straße', 'strasse'],
  ['Søren', 'soren'],
  ['Łukasz', 'lukasz'],
  ['Cœur', 'coeur'],
])('folds %j for search', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
