import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAY_SORTS } from '../../lib/plays/playList.js';
import { usePlayers } from '../../state/plays/players.js';
import { usePlaces, usePlayedGames } from '../../state/plays/plays.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { PlayerAvatar } from '../players/PlayerAvatar.jsx';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { Icon } from '../ui/Icon.jsx';
import { OptionSheet } from '../ui/OptionSheet.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { useSheet } from '../ui/useSheet.js';
import { ChoiceFilter } from './ChoiceFilter.jsx';
import { DurationFilter } from './DurationFilter.jsx';

/** `onChange` receives the changed filters only. */
export function PlayFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const sortSheet = useSheet();
  const gameSheet = useSheet();
  const playerSheet = useSheet();
  const placeSheet = useSheet();
  // Each list scans the whole log, so it is read only for an open sheet or a chosen value.
  const games = usePlayedGames({ enabled: gameSheet.props.isOpen || filters.gameId !== null });
  const players = usePlayers({ enabled: playerSheet.props.isOpen || filters.playerId !== null });
  const places = usePlaces({ enabled: placeSheet.props.isOpen || filters.place !== null });
  const sortName = t(`plays.sort.${filters.sort}`);

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('plays.search')}
        value={filters.text}
        onChangeText={(text) => onChange({ text })}
        style={styles.search}
      />
      <ChipRow>
        <Chip
          icon="swap-vertical"
          label={sortName}
          aria-label={t('plays.filter.selection', { label: t('plays.sortBy'), value: sortName })}
          onPress={sortSheet.open}
        />
        <ChoiceFilter
          label={t('plays.field.game')}
          sheet={gameSheet}
          items={games.data}
          selectedId={filters.gameId}
          renderLeading={(game) => <GameCover game={game} size={44} />}
          onChange={(gameId) => onChange({ gameId })}
        />
        <ChoiceFilter
          label={t('plays.field.player')}
          sheet={playerSheet}
          items={players.data}
          selectedId={filters.playerId}
          renderLeading={(player) => <PlayerAvatar player={player} />}
          onChange={(playerId) => onChange({ playerId })}
        />
        <ChoiceFilter
          label={t('plays.field.place')}
          sheet={placeSheet}
          items={places.data}
          selectedId={filters.place}
          renderLeading={() => <Icon name="location-outline" size={22} color="primary" />}
          onChange={(place) => onChange({ place })}
        />
        <DurationFilter range={filters} onChange={onChange} />
      </ChipRow>
      <OptionSheet
        {...sortSheet.props}
        title={t('plays.sortBy')}
        options={PLAY_SORTS.map((sort) => ({ value: sort, label: t(`plays.sort.${sort}`) }))}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, marginBottom: spacing.sm },
  search: { marginHorizontal: spacing.screen },
});
