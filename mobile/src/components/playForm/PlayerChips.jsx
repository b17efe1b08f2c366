import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addPlayer, isSeated } from '../../lib/plays/lineup.js';
import { normalizeSearchText } from '../../lib/text.js';
import { usePlayers } from '../../state/plays/players.js';
import { useLatestPlays } from '../../state/plays/plays.js';
import { useServices } from '../../state/runtime.js';
import { usePlayHaptic } from '../../state/settings.js';
import { PlayerAvatar } from '../players/PlayerAvatar.jsx';
import { ChoiceSheet } from '../plays/ChoiceSheet.jsx';
import { usePlayText } from '../plays/usePlayText.js';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { useSheet } from '../ui/useSheet.js';

const RECENT_PLAYER_LIMIT = 10;

/** Seats a recent player or the previous group in one tap, and anyone else through a sheet. */
export function PlayerChips({ lineup, onChange }) {
  const { t } = useTranslation();
  const { createUuid, toast } = useServices();
  const { joinNames } = usePlayText();
  const playHaptic = usePlayHaptic();
  const { data: knownPlayers = [] } = usePlayers();
  const [latestPlay] = useLatestPlays({ limit: 1 }).data ?? [];
  const sheet = useSheet();

  const isUnseated = (player) => !isSeated(lineup, player.id);
  const unseatedPlayers = knownPlayers.filter(isUnseated);
  const previousGroup = (latestPlay?.players ?? [])
    .map((player) => ({ ...player, id: player.playerId }))
    .filter(isUnseated);

  function seatPlayers(players) {
    playHaptic('selection');
    onChange(players.reduce(addPlayer, lineup));
  }

  function seatNewPlayer(name) {
    const hasName = (player) => normalizeSearchText(player.name) === normalizeSearchText(name);
    if (lineup.players.some(hasName)) {
      toast.show({ tone: 'danger', message: t('plays.form.alreadySeated', { name }) });
    } else {
      seatPlayers([{ id: createUuid(), name }]);
    }
  }

  return (
    <>
      <ChipRow isInsideMargin>
        <Chip icon="add" label={t('plays.form.addPlayer')} onPress={sheet.open} />
        {previousGroup.length > 1 && lineup.players.length <= 1 && (
          <Chip
            icon="people-outline"
            label={t('plays.form.previousGroup')}
            onPress={() => seatPlayers(previousGroup)}
          />
        )}
        {unseatedPlayers.slice(0, RECENT_PLAYER_LIMIT).map((player) => (
          <Chip
            key={player.id}
            label={player.name}
            aria-label={t('plays.form.add', { name: player.name })}
            leading={<PlayerAvatar player={player} size={28} />}
            onPress={() => seatPlayers([player])}
            style={styles.playerChip}
          />
        ))}
      </ChipRow>
      <ChoiceSheet
        {...sheet.props}
        title={t('plays.form.whoPlayed')}
        subtitle={joinNames(lineup.players)}
        items={unseatedPlayers}
        searchProps={{
          label: t('plays.players.name'),
          placeholder: t('plays.players.name'),
          autoFocus: true,
          autoCapitalize: 'words',
          returnKeyType: 'next',
          submitBehavior: 'submit',
        }}
        emptyText={t('plays.form.typeName')}
        renderLeading={(player) => <PlayerAvatar player={player} />}
        onSelect={(player) => seatPlayers([player])}
        onAdd={seatNewPlayer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  playerChip: { paddingLeft: 5 },
});
