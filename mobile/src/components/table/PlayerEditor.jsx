import { useTranslation } from 'react-i18next';
import { PLAYER_COLORS, PLAYER_PATTERNS } from '../../lib/playerStyles.js';
import {
  assignPlayerStyle,
  MAX_PLAYER_NAME_LENGTH,
  renamePlayer,
  suggestPlayers,
} from '../../lib/table/tableSetup.js';
import { usePlayers } from '../../state/plays/players.js';
import { useSetupField } from '../../state/table/setup.js';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { TextField } from '../ui/TextField.jsx';
import { StylePicker } from './StylePicker.jsx';

/** The names of PLAYER_COLORS. */
const COLOR_NAMES = ['coral', 'blue', 'green', 'yellow', 'violet', 'pink', 'lime', 'grey'];

/** Edits the name, colour and pattern of one seat of the remembered table. */
export function PlayerEditor({ seat, onSubmit }) {
  const { t } = useTranslation();
  const [players, setPlayers] = useSetupField('players');
  const { data: knownPlayers = [] } = usePlayers();
  const player = players[seat];
  // The sheet of a removed player is still mounted while it closes.
  if (!player) return null;

  const suggestions = suggestPlayers(knownPlayers, players);
  const setName = (name) => setPlayers(renamePlayer(players, seat, name));
  const setStyle = (field, value) => setPlayers(assignPlayerStyle(players, { seat, field, value }));

  return (
    <>
      <TextField
        label={t('table.player.name')}
        placeholder={t('table.defaultName', { number: seat + 1 })}
        value={player.name}
        maxLength={MAX_PLAYER_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <ChipRow isInsideMargin>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => setName(name)} />
          ))}
        </ChipRow>
      )}
      <StylePicker
        label={t('table.player.color')}
        options={PLAYER_COLORS.map((color, index) => ({
          value: color,
          label: t(`table.colors.${COLOR_NAMES[index]}`),
          preview: { color },
        }))}
        value={player.color}
        onChange={(color) => setStyle('color', color)}
      />
      <StylePicker
        label={t('table.player.pattern')}
        options={PLAYER_PATTERNS.map((pattern) => ({
          value: pattern,
          label: t(`table.patterns.${pattern}`),
          preview: { color: player.color, pattern },
        }))}
        value={player.pattern}
        onChange={(pattern) => setStyle('pattern', pattern)}
      />
    </>
  );
}
