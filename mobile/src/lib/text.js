/** The letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDINGS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Folds letter case, accents and white space, so that "Café" matches "cafe". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_FOLDINGS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Joins the non-empty `parts` into one line of details: "2 players · 30 min". */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first character of each of the first two words of `name`. */
export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns a stable unsigned 32-bit hash of `text`. */
export function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) >>> 0, 7);
}

/** A JSON replacer or reviver that removes U+0000, which a user can neither see nor delete. */
export const removeNullCharacters = (_key, value) =>
  typeof value === 'string' ? value.replaceAll('\0', '') : value;
