import { AxeBuilder } from '@axe-core/playwright';

const LABEL_RULE = 'label-content-name-mismatch';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  rules: {
    [LABEL_RULE]: { enabled: true },
    // VoiceOver, TalkBack and Switch Control scroll a native scroll view without focusing it.
    'scrollable-region-focusable': { enabled: false },
    // A browser keeps inactive tabs in the Tab order. A phone detaches their native views.
    'aria-hidden-focus': { enabled: false },
  },
};

/**
 * Runs in the page. axe joins adjacent texts without a space, and reads the initials on an avatar or
 * a cover as part of a label, so each of its mismatches is compared again without those two errors.
 */
function isLabelMismatch(selector) {
  const control = document.querySelector(selector);
  if (!control) return false;
  const normalize = (text) =>
    text
      .toLowerCase()
      .replace(/[^\p{L}\d]+/gu, ' ')
      .trim();
  const visibleTexts = [...control.querySelectorAll('[dir="auto"]')]
    .filter((text) => !text.closest('[aria-hidden="true"]'))
    .map((text) => text.textContent);
  return !normalize(control.ariaLabel).includes(normalize(visibleTexts.join(' ')));
}

/** Returns one line for each element that violates WCAG 2.2 A or AA. */
export async function listAxeViolations(page) {
  // Evaluating axe's source costs more than a pass, so a document receives it once.
  const isInjected = await page.evaluate(() => 'axe' in globalThis);
  const { violations } = await new AxeBuilder({ page, axeSource: isInjected ? ';' : undefined })
    .setLegacyMode()
    .options(AXE_OPTIONS)
    .analyze();

  const lines = [];
  for (const { id, nodes } of violations) {
    for (const { target, html, any, all, none } of nodes) {
      if (id === LABEL_RULE && !(await page.evaluate(isLabelMismatch, target[0]))) continue;
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      lines.push(`${id}: ${element} ${[...any, ...all, ...none][0].message}`);
    }
  }
  return lines;
}
