import { useMemo } from 'react';
import { getGeneratedCoverStyle } from '../../lib/games.js';
import { buildTintedTheme } from '../../lib/tintColors.js';
import { ThemeContext, useTheme } from '../../theme/index.js';

/** Gives `children` the theme in the colour of the game's cover, with `colors.tint`. */
export function GameTheme({ game, children }) {
  const theme = useTheme();
  const color = game.themeColor || getGeneratedCoverStyle(game.id).color;
  const tintedTheme = useMemo(() => buildTintedTheme(theme, color), [theme, color]);
  return <ThemeContext value={tintedTheme}>{children}</ThemeContext>;
}
