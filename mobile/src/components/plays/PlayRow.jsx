import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { SyncLabel } from '../backup/SyncLabel.jsx';
import { useRowSyncLabel } from '../backup/useSyncLabel.js';
import { GameCover } from '../games/GameCover.jsx';
import { useOpenDetail } from '../panes/detailNavigation.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayOutcome } from './PlayOutcome.jsx';
import { usePlayText } from './usePlayText.js';

function PhotoCount({ count }) {
  return (
    <View style={styles.photoCount}>
      <Icon name="images-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {count}
      </Text>
    </View>
  );
}

/**
 * Opens the play's detail.
 * @param {{ context?: 'day' | 'game' }} props What the surroundings already say about the play.
 */
export function PlayRow({ play, context, style }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { describeDay, describeOutcome } = usePlayText();
  const syncLabel = useRowSyncLabel('play', play.id);
  const openPlay = useOpenDetail('play', (playId) => router.navigate(`/play/${playId}`));
  const marker = useSelectionMarker('play', play.id);
  const { game, playedAt, players, durationMin, quantity, photoIds } = play;
  const title = context === 'game' ? describeDay(playedAt) : game.name;
  const playerCount = players.length > 0 && t('common.playerCount', { count: players.length });
  const details = joinDetails([
    context ? playerCount : playedAt && formatDate(playedAt),
    quantity > 1 && t('plays.playCount', { count: quantity }),
    durationMin && formatDuration(durationMin),
    play.place,
  ]);
  const photoCount = photoIds.length > 0 && t('plays.photoCount', { count: photoIds.length });

  return (
    <Card
      aria-label={joinDetails([title, describeOutcome(play), details, photoCount, syncLabel?.text])}
      accessibilityState={marker.accessibilityState}
      onPress={() => openPlay(play.id)}
      style={[styles.row, context === 'game' && styles.rowWithoutCover, marker.style, style]}
    >
      {context !== 'game' && <GameCover game={game} size={60} />}
      <View style={styles.content}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <PlayOutcome play={play} numberOfLines={2} />
        {details !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {details}
          </Text>
        )}
        <SyncLabel label={syncLabel} />
      </View>
      {photoIds.length > 0 && <PhotoCount count={photoIds.length} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowWithoutCover: { paddingHorizontal: spacing.lg },
  content: { flex: 1 },
  photoCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
