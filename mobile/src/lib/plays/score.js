// Three digits after a separator could be a fraction or a thousands group, so "1,250" stays text.
const NUMBER = String.raw`\d{1,12}(?:[.,](?:\d{1,2}|\d{4,}))?`;
const SUM_PATTERN = new RegExp(`^[+-]?${NUMBER}(?:[+-]${NUMBER})*$`);
const INTEGER_PATTERN = /^\d{1,12}$/;

/** Returns the value of a score such as "42", "7,5" or "31 + 3 − 1", or null for other text. */
export function parseScore(score) {
  // Most scores are plain integers, and an import parses tens of thousands.
  if (INTEGER_PATTERN.test(score)) return Number(score);
  const expression = (score ?? '')
    .replace(/[−–]/g, '-')
    .replace(/\s*([+-])\s*/g, '$1')
    .trim();
  if (!SUM_PATTERN.test(expression)) return null;
  const terms = expression.replace(/,/g, '.').split(/(?=[+-])/);
  // Rounding makes "0.1+0.2" tie with "0.3".
  return Number(terms.reduce((sum, term) => sum + Number(term), 0).toFixed(6));
}

/** Returns the best of `values`, or null when there is none. */
export function findBestScore(values, isLowestScoreBest) {
  if (values.length === 0) return null;
  return isLowestScoreBest ? Math.min(...values) : Math.max(...values);
}

/** Returns the values of the players' numeric scores. */
export const listScoreValues = (players) =>
  players.map((player) => parseScore(player.score)).filter((value) => value !== null);
