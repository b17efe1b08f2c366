import { StyleSheet } from 'react-native';
import { useRecentGames } from '../../state/games.js';
import { radii } from '../../theme/index.js';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { GameCover } from './GameCover.jsx';

/** Chooses a recent game in one tap. Its parent has the screen margin. */
export function RecentGameChips({ onSelect }) {
  const { data: games = [] } = useRecentGames();
  if (games.length === 0) return null;

  return (
    <ChipRow isInsideMargin>
      {games.map((game) => (
        <Chip
          key={game.id}
          label={game.name}
          leading={<GameCover game={game} size={28} radius={radii.pill} />}
          onPress={() => onSelect(game)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { paddingLeft: 5 },
});
