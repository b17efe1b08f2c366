import { useTranslation } from 'react-i18next';
import { useMusic } from '../../state/music/stores.js';
import { GameAction } from '../gamePage/GameAction.jsx';
import { MusicSheet } from './MusicSheet.jsx';
import { useMusicSheet } from './useMusicSheet.js';

/** The game page's action that plays the game's music and opens the player. */
export function MusicAction({ game }) {
  const { t } = useTranslation();
  const musicSheet = useMusicSheet();
  const isPlaying = useMusic((music) => music.isPlaying && music.game.id === game.id);
  return (
    <>
      <GameAction
        icon={isPlaying ? 'musical-notes' : 'musical-notes-outline'}
        label={isPlaying ? t('music.playing') : t('music.title')}
        isActive={isPlaying}
        onPress={() => musicSheet.playGame(game)}
      />
      <MusicSheet {...musicSheet.props} />
    </>
  );
}
