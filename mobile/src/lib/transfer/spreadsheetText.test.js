import { protectText } from './spreadsheetText.js';

test.each(['May 5', 'Sept-26', '5. März', '14 juil. 2026', '5 de mayo', '7 PM', 'WAHR'])(
  'protects %j from conversion',
  (text) => {
    expect(protectText(text)).toBe(`'${text}`);
  },
);

test.each(['May', 'April, June', '7 Wonders', 'Marcus 2', ''])('leaves %j as it is', (text) => {
  expect(protectText(text)).toBe(text);
});
