import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setCooperativeOutcome } from '../../lib/plays/lineup.js';
import { usePlayText } from '../plays/usePlayText.js';
import { Card } from '../ui/Card.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { FieldGroup } from './FieldGroup.jsx';
import { PlayerChips } from './PlayerChips.jsx';
import { SeatRow } from './SeatRow.jsx';

export function LineupField({ control }) {
  const { t } = useTranslation();
  const { describeOutcome } = usePlayText();
  const { field, fieldState } = useController({ control, name: 'lineup' });
  const { value: lineup, onChange } = field;
  const errors = fieldState.error?.players;
  const hasPlayers = lineup.players.length > 0;

  return (
    <FieldGroup
      label={t('plays.players.title')}
      detail={describeOutcome(lineup)}
      error={t(errors?.message)}
    >
      {hasPlayers && (
        <Card style={styles.card}>
          {lineup.players.map(({ playerId }, seat) => (
            <SeatRow
              key={`${seat}-${playerId}`}
              lineup={lineup}
              seat={seat}
              error={t(errors?.[seat]?.score?.message)}
              onChange={onChange}
            />
          ))}
        </Card>
      )}
      {hasPlayers && lineup.mode === 'cooperative' && (
        <SegmentedControl
          label={t('plays.form.result')}
          options={[
            { value: true, label: t('plays.form.groupWon') },
            { value: false, label: t('plays.form.groupLost') },
          ]}
          value={lineup.players.some((player) => player.isWinner)}
          onChange={(isWin) => onChange(setCooperativeOutcome(lineup, isWin))}
        />
      )}
      <PlayerChips lineup={lineup} onChange={onChange} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
