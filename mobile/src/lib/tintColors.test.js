import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { darkColors, lightColors } from '../theme/tokens.js';
import { buildTintedTheme } from './tintColors.js';

const WCAG_AA_CONTRAST = 4.5;
const EXTREME_COLORS = [
  '#000000',
  '#ffffff',
  '#808080',
  '#ffff00',
  '#0000ff',
  '#00ff00',
  '#ff0000',
];
const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

const sampleGradient = (start, end) =>
  [0, 10, 25, 50, 75, 100].map((percentage) => tinycolor.mix(start, end, percentage));

function findLowestContrast(colors) {
  const backgrounds = [
    colors.surface,
    ...sampleGradient(colors.tint, colors.background),
    ...sampleGradient(colors.tint, colors.primarySubtle),
  ];
  const contrasts = [colors.textPrimary, colors.textSecondary, colors.primary].flatMap((text) =>
    backgrounds.map((background) => tinycolor.readability(text, background)),
  );
  return Math.min(...contrasts, tinycolor.readability(colors.textOnPrimary, colors.primary));
}

describe.each([
  ['dark', { isDark: true, colors: darkColors }],
  ['light', { isDark: false, colors: lightColors }],
])('the %s theme', (_name, theme) => {
  test('keeps text at 4.5:1 for any box art colour', () => {
    const property = fc.property(fc.noBias(colorArbitrary), (color) => {
      const { colors } = buildTintedTheme(theme, color);

      expect(findLowestContrast(colors)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    });

    fc.assert(property, {
      seed: 4,
      numRuns: 300,
      examples: EXTREME_COLORS.map((color) => [color]),
    });
  });

  test.each(['tint', 'primary'])('keeps the hue of the box art in %s', (colorName) => {
    const { colors } = buildTintedTheme(theme, tinycolor({ h: 150, s: 0.6, l: 0.4 }).toHexString());

    expect(tinycolor(colors[colorName]).toHsl().h).toBeCloseTo(150, -1);
  });
});
