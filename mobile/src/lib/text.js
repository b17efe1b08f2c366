/** Folds letter case, accents and white space, so that "Café" matches "cafe". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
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
