import { openAuthSessionAsync } from 'expo-web-browser';
import { links } from '../../src/services/links.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  [{ type: 'success', url: 'quibble://paywall?checkout=paid' }, 'quibble://paywall?checkout=paid'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('reports the web session result %j as %j', async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(await links.openWebSession('https://shop.example', 'quibble://paywall')).toBe(expected);
});
