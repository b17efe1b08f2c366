export const SUPPORTED_LANGUAGES = ['en', 'de', 'fr', 'es'];
export const DEFAULT_LANGUAGE = 'en';

export const getBaseLanguage = (languageTag) => languageTag.split('-')[0];

/**
 * Chooses the language tag for text and formats. A device tag is preferred to a bare language
 * because its region decides the order of day and month.
 * @param {string} setting `system` or one of SUPPORTED_LANGUAGES.
 * @param {string[]} deviceTags BCP 47 tags, most preferred first.
 */
export function resolveLanguageTag(setting, deviceTags) {
  const candidates = setting === 'system' ? SUPPORTED_LANGUAGES : [setting];
  const fallback = setting === 'system' ? DEFAULT_LANGUAGE : setting;
  const deviceTag = deviceTags.find((tag) => candidates.includes(getBaseLanguage(tag)));
  // Android appends regional preferences as a Unicode extension: en-GB-u-fw-mon.
  return deviceTag?.split('-u-')[0] ?? fallback;
}
