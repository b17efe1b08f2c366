import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMusicPlayer } from '../../state/music/player.js';
import { useMusic } from '../../state/music/stores.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { Card } from '../ui/Card.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { describePlayback } from './describePlayback.js';
import { MusicSheet } from './MusicSheet.jsx';
import { PlayButton } from './PlayButton.jsx';
import { useMusicSheet } from './useMusicSheet.js';

const COVER_SIZE = 40;

// The bar takes its height from every tab. The sheet shows the same text at full scale.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** The bar above the tabs, shown while the player has a game. */
export function MiniPlayer() {
  const { t } = useTranslation();
  const music = useMusic();
  const { stopMusic } = useMusicPlayer();
  const musicSheet = useMusicSheet();
  if (!music.game) return null;

  const status = describePlayback(t, music);
  return (
    <Card style={styles.bar}>
      <PressableScale
        aria-label={t('music.open', { name: music.game.name, status })}
        onPress={() => musicSheet.open()}
        style={styles.summary}
      >
        <GameCover game={music.game} size={COVER_SIZE} />
        <View style={styles.lines}>
          <Text variant="label" {...LINE_PROPS}>
            {music.game.name}
          </Text>
          <Text variant="caption" color="textSecondary" {...LINE_PROPS} numberOfLines={2}>
            {status}
          </Text>
        </View>
      </PressableScale>
      {!music.isPlaying && (
        <IconButton icon="close" variant="plain" label={t('music.stop')} onPress={stopMusic} />
      )}
      <PlayButton isPlaying={music.isPlaying} />
      <MusicSheet {...musicSheet.props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  lines: { flex: 1 },
});
