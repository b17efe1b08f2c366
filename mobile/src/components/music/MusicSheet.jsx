import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import tinycolor from 'tinycolor2';
import { useMusicPlayer } from '../../state/music/player.js';
import { useMusic } from '../../state/music/stores.js';
import { radii, ThemeContext, useTheme } from '../../theme/index.js';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { GameTheme } from '../games/GameTheme.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SheetFrame } from '../ui/SheetFrame.jsx';
import { FullPlayer } from './FullPlayer.jsx';

/** A SheetFrame on the game's tint, which shows through its surfaces and borders. */
function GradientFrame(frameProps) {
  const theme = useTheme();
  const translucentTheme = useMemo(() => {
    const surface = tinycolor(theme.colors.background).setAlpha(0.45).toRgbString();
    const border = tinycolor(theme.colors.primary).setAlpha(0.25).toRgbString();
    return { ...theme, colors: { ...theme.colors, surface, border } };
  }, [theme]);
  const gradient = (
    <LinearGradient
      colors={[theme.colors.tint, theme.colors.background]}
      locations={[0, 0.8]}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    />
  );
  return (
    <ThemeContext value={translucentTheme}>
      <SheetFrame backdrop={gradient} {...frameProps} />
    </ThemeContext>
  );
}

function TintedFrame({ game, ...frameProps }) {
  return (
    <GameTheme game={game}>
      <GradientFrame {...frameProps} />
    </GameTheme>
  );
}

/** The full player and its game picker. Takes the `props` of useMusicSheet. */
export function MusicSheet({ playerSheet, gamePicker, onSelectGame }) {
  const { t } = useTranslation();
  const music = useMusic();
  const player = useMusicPlayer();

  function stopMusic() {
    playerSheet.close();
    player.stopMusic();
  }

  return (
    <>
      {music.game && (
        <Sheet
          Frame={TintedFrame}
          game={music.game}
          title={music.game.name}
          subtitle={t('music.soundtrack')}
          {...playerSheet.props}
        >
          <FullPlayer music={music} onChangeGame={gamePicker.open} onStop={stopMusic} />
        </Sheet>
      )}
      <GamePickerSheet title={t('music.pickGame')} onSelect={onSelectGame} {...gamePicker.props} />
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
