import tinycolor from 'tinycolor2';

// Above WCAG's 4.5, because a gradient's middle can be slightly darker than both of its ends.
const MIN_CONTRAST = 4.7;
const LIGHTNESS_STEP = 0.01;

/** The initial HSL lightness and the maximum saturation of each derived colour. */
const DARK_TONES = {
  tint: { lightness: 0.28, maxSaturation: 0.62 },
  subtle: { lightness: 0.18, maxSaturation: 0.35 },
  accent: { lightness: 0.78, maxSaturation: 0.75 },
};
const LIGHT_TONES = {
  tint: { lightness: 0.8, maxSaturation: 0.62 },
  subtle: { lightness: 0.92, maxSaturation: 0.5 },
  accent: { lightness: 0.32, maxSaturation: 0.7 },
};

/** Steps the lightness of `tone` away from `otherColors` until it contrasts with all of them. */
function findContrastingTone(color, tone, otherColors) {
  const { h, s } = tinycolor(color).toHsl();
  const step = tinycolor(otherColors[0]).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  for (let l = tone.lightness; l > 0 && l < 1; l += step) {
    const candidate = tinycolor({ h, s: Math.min(s, tone.maxSaturation), l }).toHexString();
    if (otherColors.every((other) => tinycolor.readability(candidate, other) >= MIN_CONTRAST)) {
      return candidate;
    }
  }
  return step > 0 ? '#ffffff' : '#000000';
}

/**
 * Returns `theme` with its primary colours in the hue of `color`, and with `colors.tint`: a
 * background that may fade into `colors.background` under primary and secondary text.
 */
export function buildTintedTheme(theme, color) {
  const { background, surface, surfaceInset, textPrimary, textSecondary } = theme.colors;
  const tones = theme.isDark ? DARK_TONES : LIGHT_TONES;
  const tint = findContrastingTone(color, tones.tint, [textPrimary, textSecondary]);
  const primarySubtle = findContrastingTone(color, tones.subtle, [textPrimary, textSecondary]);
  const backgrounds = [background, surface, surfaceInset, tint, primarySubtle];
  const primary = findContrastingTone(color, tones.accent, backgrounds);
  const textOnPrimary = theme.isDark ? background : surface;
  return { ...theme, colors: { ...theme.colors, tint, primary, primarySubtle, textOnPrimary } };
}
