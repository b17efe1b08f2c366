import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { createAppIcon } from '../../src/services/appIcon.js';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => {
  setAlternateAppIcon.mockReset();
  getAppIconName.mockReturnValue(null);
});

test('sets each icon that differs from the current one, by its native name', async () => {
  setAlternateAppIcon.mockImplementation(async (name) => getAppIconName.mockReturnValue(name));
  const appIcon = createAppIcon();

  for (const iconChoice of ['default', 'gold', 'gold', 'default']) {
    await appIcon.applyIcon(iconChoice);
  }

  expect(setAlternateAppIcon.mock.calls).toEqual([['Gold'], [null]]);
});

test('defers a second change while the system still reports the launch icon', async () => {
  const appIcon = createAppIcon();
  await appIcon.applyIcon('gold');

  expect(await appIcon.applyIcon('ember')).toBe(false);
  expect(setAlternateAppIcon.mock.calls).toEqual([['Gold']]);
});
