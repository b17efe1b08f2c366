/**
 * Runs in the page. Returns `{ kind, text }` for each visible text that is clipped, leaves its control or
 * the viewport, breaks inside a word, or ends in an ellipsis.
 */
export function listTextDefects() {
  const TOLERANCE_PX = 2;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ];

  /** Whatever lies beyond a scroll view's edge can be reached, so the search ends at one. */
  function isOverflowing(element, { start, end, overflow }) {
    const bounds = element.getBoundingClientRect();
    // A negative margin marks the empty part of a line, as around a life numeral.
    const margin = parseFloat(getComputedStyle(element.parentElement).marginTop);
    const maxExcess = TOLERANCE_PX - Math.min(0, margin);
    let hasBackground = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['auto', 'scroll'].includes(style[overflow])) return false;
      const isBackground = !hasBackground && style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      hasBackground ||= isBackground;
      const limits = parent.getBoundingClientRect();
      const excess = Math.max(limits[start] - bounds[start], bounds[end] - limits[end]);
      if ((isBackground || style[overflow] === 'hidden') && excess > maxExcess) return true;
    }
    return false;
  }

  function isTruncated(element) {
    if (getComputedStyle(element).textOverflow !== 'ellipsis') return false;
    return (
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + 2 * TOLERANCE_PX
    );
  }

  function hasSplitWord(element) {
    // An email address can be longer than any line.
    if (element.textContent.includes('@')) return false;
    const range = document.createRange();
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()].filter(({ width }) => width > 0).length > 1;
      }),
    );
  }

  function findDefect(element) {
    if (AXES.some((axis) => isOverflowing(element, axis))) return 'overflow';
    if (isTruncated(element)) return 'ellipsis';
    return hasSplitWord(element) ? 'split word' : undefined;
  }

  const scope = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
  return [...scope.querySelectorAll('[dir="auto"]')]
    .filter((element) => /[\p{L}\d]/u.test(element.textContent))
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .filter((element) => !(element.closest('[aria-hidden="true"]')?.clientHeight > innerHeight / 2))
    .map((element) => ({ kind: findDefect(element), text: element.textContent.slice(0, 60) }))
    .filter(({ kind }) => kind);
}
