import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { cycleTeam, removePlayer, setScore, toggleWinner } from '../../lib/plays/lineup.js';
import { PLAY_LIMITS } from '../../lib/plays/playRecord.js';
import { usePlayHaptic } from '../../state/settings.js';
import { createThemedStyles, fonts, radii, sizes, spacing } from '../../theme/index.js';
import { PlayerAvatar } from '../players/PlayerAvatar.jsx';
import { FieldError } from '../ui/FieldError.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { TextInput } from '../ui/TextInput.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';

// The plain number pads lack the minus and plus signs.
const SCORE_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' });

/** The avatar and the name. In a team play it is the button that changes the player's team. */
function SeatIdentity({ player, hasTeams, onChangeTeam }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { name, team } = player;
  const teamName = team ? t('plays.team', { number: team }) : t('plays.form.noTeam');
  const Container = hasTeams ? PressableScale : View;
  const buttonProps = hasTeams && {
    'aria-label': t('plays.form.changeTeam', { name, teamName }),
    onPress: onChangeTeam,
  };
  return (
    <Container style={styles.identity} {...buttonProps}>
      {!isNarrow && <PlayerAvatar player={player} />}
      <View style={styles.names}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {hasTeams && (
          <View style={styles.team}>
            <Text variant="caption" color="primary">
              {teamName}
            </Text>
            <Icon name="swap-horizontal" size={14} color="primary" />
          </View>
        )}
      </View>
    </Container>
  );
}

/** One player of the lineup. `onChange` receives the whole changed lineup. */
export function SeatRow({ lineup, seat, error, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const player = lineup.players[seat];
  const { name, score, isWinner } = player;

  function handleWinnerPress() {
    playHaptic('selection');
    onChange(toggleWinner(lineup, seat));
  }

  return (
    <View style={[styles.seat, seat > 0 && styles.divided]}>
      <View style={styles.row}>
        <SeatIdentity
          player={player}
          hasTeams={lineup.mode === 'teams'}
          onChangeTeam={() => onChange(cycleTeam(lineup, seat))}
        />
        <View style={styles.controls}>
          <TextInput
            aria-label={t('plays.form.scoreOf', { name })}
            placeholder={t('plays.form.score')}
            value={score ?? ''}
            onChangeText={(text) => onChange(setScore(lineup, seat, text))}
            keyboardType={SCORE_KEYBOARD}
            maxLength={PLAY_LIMITS.scoreLength}
            maxFontSizeMultiplier={1.4}
            autoCorrect={false}
            selectTextOnFocus
            style={[
              styles.score,
              Boolean(score) && styles.filled,
              Boolean(error) && styles.invalid,
            ]}
          />
          {lineup.mode !== 'cooperative' && (
            <PressableScale
              role="checkbox"
              aria-label={t('plays.form.winnerOf', { name })}
              aria-checked={isWinner}
              onPress={handleWinnerPress}
              style={[styles.winner, isWinner && styles.checkedWinner]}
            >
              <Icon
                name={isWinner ? 'trophy' : 'trophy-outline'}
                color={isWinner ? 'highlight' : 'textSecondary'}
              />
            </PressableScale>
          )}
          <IconButton
            icon="close"
            variant="plain"
            label={t('plays.form.remove', { name })}
            onPress={() => onChange(removePlayer(lineup, seat))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  seat: { gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
  identity: {
    flexGrow: 1,
    flexBasis: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  names: { flex: 1 },
  team: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  score: {
    width: 68,
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
    textAlign: 'center',
  },
  filled: { fontFamily: fonts.semibold, fontSize: 17 },
  invalid: { borderColor: colors.danger },
  winner: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checkedWinner: { borderWidth: 2, borderColor: colors.highlight },
}));
