export const BENEFIT_ICONS = {
  questions: 'infinite',
  voice: 'mic',
  backgroundMusic: 'musical-notes',
  moods: 'options',
  ads: 'eye-off',
  icons: 'color-palette',
  earlyAccess: 'flask',
};

export const BENEFITS = Object.keys(BENEFIT_ICONS);

/** Returns the benefit that the Paywall's `benefit` parameter names, or the first one. */
export const resolveBenefit = (name) => (BENEFITS.includes(name) ? name : BENEFITS[0]);
