const PHONE_VIEWPORT = { width: 390, height: 844 };

export const BASE_VARIANT = {
  name: 'dark',
  colorScheme: 'dark',
  languageTag: 'en-GB',
  fontScale: 1,
};

/** A variant without a `viewport` keeps the test's own. */
const VARIANTS = [
  { name: 'dark', hasAxePass: true },
  { name: 'light', hasAxePass: true, colorScheme: 'light' },
  { name: 'wide', viewport: { width: 430, height: 932 } },
  { name: 'large-text', fontScale: 2 },
  { name: 'german-narrow', languageTag: 'de-DE', viewport: { width: 320, height: 693 } },
].map((variant) => ({ ...BASE_VARIANT, ...variant }));

/**
 * Lists the variants that SCREENSHOT_VARIANTS selects: `all`, or names separated by commas.
 * A test with a viewport of its own, such as an unfolded phone, is not resized.
 */
export function listVariants(viewport) {
  const names = (process.env.SCREENSHOT_VARIANTS ?? 'dark,light').split(',');
  return VARIANTS.filter(({ name }) => names.includes('all') || names.includes(name))
    .filter((variant) => !variant.viewport || viewport.width === PHONE_VIEWPORT.width)
    .map((variant) => ({ viewport, ...variant }));
}

/**
 * Runs in the page. Multiplies each text's size and line height as a phone does.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React.
 */
function scaleTexts(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function buildScaledStyle(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = (length) => `${parseFloat(length) * getMultiplier(element)}px`;
    return {
      fontSize: scale(fontSize),
      lineHeight: lineHeight === 'normal' ? lineHeight : scale(lineHeight),
    };
  }

  // A finished animation overrides a style without replacing the one that React manages.
  for (const animation of document.getAnimations()) {
    if (animation.id === 'fontScale') animation.cancel();
  }
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  for (const [index, style] of elements.map(buildScaledStyle).entries()) {
    elements[index].animate([style, style], { id: 'fontScale', fill: 'forwards' });
  }
}

/** Runs in the page. `onLayout` reports one frame late, and may cause another layout. */
async function waitForLayout() {
  for (let frameCount = 0; frameCount < 3; frameCount += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** Changes the phone's settings to those of `variant` without leaving the open screen. */
export async function applyVariant(page, variant) {
  const { colorScheme, viewport, languageTag, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((settings) => globalThis.quibbleApplySystemSettings(settings), {
    languageTag,
    fontScale,
  });
  await page.evaluate(waitForLayout);
  await page.evaluate(scaleTexts, fontScale);
  await page.evaluate(waitForLayout);
}
