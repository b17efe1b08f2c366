import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getComplexityBand } from '../../lib/gameFilters.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { SyncLabel } from '../backup/SyncLabel.jsx';
import { useRowSyncLabel } from '../backup/useSyncLabel.js';
import { GameCover } from '../games/GameCover.jsx';
import { RatingLine } from '../games/RatingLine.jsx';
import { useGameFacts } from '../games/useGameFacts.js';
import { navigateToGame } from '../games/useOpenGame.js';
import { useOpenDetail } from '../panes/detailNavigation.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { Card } from '../ui/Card.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { SwipeToDelete } from '../ui/SwipeToDelete.jsx';
import { Text } from '../ui/Text.jsx';

/**
 * A game in Collection or Wishlist. It opens the game's page, and a swipe removes it.
 * @param {object} props
 * @param {'collectionItem' | 'wishlistItem'} props.recordType
 * @param {string} [props.status] Ends the line that has the rating.
 * @param {React.ReactNode} [props.trailing] A control beside the row's own button.
 */
export function LibraryRow({ recordType, game, status, note, trailing, onRemove }) {
  const { t } = useTranslation();
  const facts = useGameFacts(game);
  const marker = useSelectionMarker('game', game.id);
  const showGame = useOpenDetail('game', navigateToGame);
  const syncLabel = useRowSyncLabel(recordType, game.id);
  const band = getComplexityBand(game.complexity);
  const details = joinDetails([facts.kind, facts.playerCount, facts.playingTime]);
  return (
    <View style={styles.row}>
      <SwipeToDelete key={game.id} onDelete={onRemove}>
        {(rowProps) => (
          <Card style={[styles.card, marker.style]}>
            <PressableScale
              accessibilityState={marker.accessibilityState}
              onPress={() => showGame(game.id)}
              style={styles.button}
              {...rowProps}
            >
              <GameCover game={game} size={60} />
              <View style={styles.details}>
                <Text variant="bodyStrong">{game.name}</Text>
                {details !== '' && (
                  <Text variant="caption" color="textSecondary">
                    {details}
                  </Text>
                )}
                <RatingLine
                  rating={facts.rating}
                  details={[band && t(`collection.complexity.${band}`), status]}
                />
                {Boolean(note) && (
                  <Text variant="detail" numberOfLines={3} style={styles.note}>
                    {note}
                  </Text>
                )}
                <SyncLabel label={syncLabel} />
              </View>
            </PressableScale>
            {trailing}
          </Card>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  button: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, justifyContent: 'center', gap: 1 },
  note: { marginTop: spacing.xs },
});
