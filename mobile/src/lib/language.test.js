import { resolveLanguageTag } from './language.js';

test.each([
  ['system', ['nl-NL', 'de-AT'], 'de-AT'],
  ['system', ['nl-NL'], 'en'],
  ['system', ['en-GB-u-fw-mon'], 'en-GB'],
  ['fr', ['en-GB', 'fr-CA'], 'fr-CA'],
  ['es', ['en-GB'], 'es'],
])('the setting %p on a device with %j resolves to %p', (setting, deviceTags, expectedTag) => {
  expect(resolveLanguageTag(setting, deviceTags)).toBe(expectedTag);
});
