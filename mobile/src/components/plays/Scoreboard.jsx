import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rankPlayers } from '../../lib/plays/outcome.js';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { PlayerAvatar } from '../players/PlayerAvatar.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

const MAX_NUMERAL_LENGTH = 7;

function ScoreRow({ player, isFirst }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, score, isWinner, team, role, isStartPlayer } = player;
  const details = joinDetails([
    team && t('plays.team', { number: team }),
    role,
    isStartPlayer && t('plays.detail.startPlayer'),
  ]);
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails([name, score, isWinner && t('plays.field.winner'), details])}
      style={[styles.row, !isFirst && styles.divided]}
    >
      <PlayerAvatar player={player} />
      <View style={styles.names}>
        <Text variant="bodyStrong">{name}</Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
      {isWinner && <Icon name="trophy" size={18} color="highlight" />}
      {score !== null && (
        <Text
          variant={score.length > MAX_NUMERAL_LENGTH ? 'label' : 'numeral'}
          color={isWinner ? 'highlight' : 'textPrimary'}
          align="right"
          style={styles.score}
        >
          {score}
        </Text>
      )}
    </View>
  );
}

export function Scoreboard({ play }) {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.card}>
      {rankPlayers(play).map((player, index) => (
        <ScoreRow key={index} player={player} isFirst={index === 0} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  names: { flex: 1 },
  score: { maxWidth: '45%' },
}));
