import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails, normalizeSearchText } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { List } from '../ui/List.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayerAvatar } from './PlayerAvatar.jsx';
import { PlayerSheet } from './PlayerSheet.jsx';

function PlayerRow({ player, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, isMe, playCount, lastPlayedAt } = player;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<PlayerAvatar player={player} size={44} />}
        title={isMe ? t('plays.players.ownName', { name }) : name}
        subtitle={joinDetails([
          t('plays.playCount', { count: playCount }),
          lastPlayedAt && t('plays.players.lastPlayed', { date: formatDate(lastPlayedAt) }),
        ])}
        onPress={onPress}
      />
    </Card>
  );
}

export function PlayerList({ players }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const selectedPlayer = players.find((player) => player.id === selectedId);
  const query = normalizeSearchText(text);
  return (
    <>
      <SearchField
        label={t('plays.players.search')}
        value={text}
        onChangeText={setText}
        style={styles.inset}
      />
      {!players.some((player) => player.isMe) && (
        <Text variant="detail" color="textSecondary" style={styles.inset}>
          {t('plays.players.chooseMe')}
        </Text>
      )}
      <List
        data={players.filter((player) => normalizeSearchText(player.name).includes(query))}
        renderItem={({ item }) => (
          <PlayerRow player={item} onPress={() => setSelectedId(item.id)} />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t('plays.filter.noChoices')}
          </Text>
        }
      />
      {selectedPlayer && (
        <PlayerSheet
          player={selectedPlayer}
          otherPlayers={players.filter((player) => player !== selectedPlayer)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  card: { marginBottom: spacing.md, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
