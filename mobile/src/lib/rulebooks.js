import { getBaseLanguage } from './language.js';

export const MAX_RULEBOOK_BYTES = 100 * 1024 * 1024;
export const MAX_RULEBOOK_TITLE_LENGTH = 120;

/** Turns `azul--rule_book.pdf` into `Azul rule book`. */
export function buildRulebookTitle(fileName) {
  const title = fileName
    .replace(/\.pdf$/i, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  const [firstCharacter, ...otherCharacters] = [...(title || fileName)].slice(
    0,
    MAX_RULEBOOK_TITLE_LENGTH,
  );
  return firstCharacter.toUpperCase() + otherCharacters.join('');
}

/** Reports whether the server is still looking for or reading a rulebook of the list. */
export function hasRulebookWork({ items, searchStatus }) {
  return searchStatus === 'searching' || items.some(({ status }) => status === 'processing');
}

/** Lists the rulebooks that answers draw on. */
export function listActiveRulebooks(rulebooks, excludedIds) {
  return rulebooks.filter(({ id, status }) => status === 'ready' && !excludedIds.includes(id));
}

/**
 * Says whether a game can answer questions, or why not.
 * @param {import('../api/generated/types.gen.js').RulebookList} rulebookList
 * @returns {'ready' | 'reading' | 'switchedOff' | 'searching' | 'missing'}
 */
export function getRulebookAvailability({ items, searchStatus }, excludedIds) {
  const hasStatus = (status) => items.some((rulebook) => rulebook.status === status);
  if (listActiveRulebooks(items, excludedIds).length > 0) return 'ready';
  if (hasStatus('processing')) return 'reading';
  if (hasStatus('ready')) return 'switchedOff';
  return searchStatus === 'searching' ? 'searching' : 'missing';
}

/** Lists the rulebooks in the language of `languageTag`, or all of them when there is none. */
export function listPreferredRulebooks(rulebooks, languageTag) {
  const matches = rulebooks.filter(({ lang }) => lang === getBaseLanguage(languageTag));
  return matches.length > 0 ? matches : rulebooks;
}
