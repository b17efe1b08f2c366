import { emailFormSchema, extractCode, isAppPath } from './signIn.js';

test.each([
  ['04', '04'],
  ['042 917', '042917'],
  ['12042917', '042917'],
  ['At 10:15 your code was 042917. It works for 10 minutes.', '042917'],
  ['code', ''],
])('extracts from %j the code %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test('ignores the letter case and surrounding spaces of an email', () => {
  expect(emailFormSchema.parse({ email: ' Ada@Example.COM ' }).email).toBe('ada@example.com');
});

test.each([
  ['/room/join?code=ABCDEF', true],
  ['https://site.example', false],
  ['//site.example', false],
  [undefined, false],
])('reports %j as an app path: %s', (value, expected) => {
  expect(isAppPath(value)).toBe(expected);
});
