import { StyleSheet, View } from 'react-native';
import { formatLife } from '../../lib/table/lifeSession.js';
import { useLifeSession } from '../../state/table/counter.js';
import { radii, spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayerSurface } from './PlayerSurface.jsx';

function SeatTotal({ counter, seat }) {
  const player = useLifeSession(counter, (session) => session.players[seat]);
  return (
    <PlayerSurface player={player} style={styles.seat}>
      <Text variant="caption" color="textOnPlayer" numberOfLines={1}>
        {player.name}
      </Text>
      <Text variant="numeral" color="textOnPlayer" maxFontSizeMultiplier={1.2}>
        {formatLife(player.life)}
      </Text>
    </PlayerSurface>
  );
}

/** Shows the totals of a game in progress, and returns to it. */
export function ResumeCard({ counter, title, actionLabel, onPress }) {
  const playerCount = useLifeSession(counter, (session) => session.players.length);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" color="primary">
          {actionLabel}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary" />
      </View>
      <View style={styles.seats}>
        {Array.from({ length: playerCount }, (_, seat) => (
          <SeatTotal key={seat} counter={counter} seat={seat} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  seats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  seat: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    borderRadius: radii.thumbnail,
  },
});
