import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { useLatestPlays } from '../../state/plays/plays.js';
import { usePlayTotals } from '../../state/plays/stats.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { ButtonRow } from '../ui/ButtonRow.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { usePushRoute } from '../ui/usePushRoute.js';
import { PlayRow } from './PlayRow.jsx';
import { useOpenLog } from './useOpenLog.js';

const VISIBLE_PLAY_COUNT = 3;

/** The latest plays of one game, for its page. Renders nothing for an unplayed game. */
export function GamePlaysSection({ gameId }) {
  const { t } = useTranslation();
  const pushRoute = usePushRoute();
  const { formatDuration } = useFormatters();
  const { data: plays = [] } = useLatestPlays({ gameId, limit: VISIBLE_PLAY_COUNT });
  const { data: totals } = usePlayTotals(gameId);
  const openLog = useOpenLog();
  if (plays.length === 0 || !totals) return null;

  const buttonProps = { variant: 'outline', isCompact: true };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('plays.yourPlays')}
        detail={joinDetails([
          t('plays.playCount', { count: totals.playCount }),
          totals.durationMin && formatDuration(totals.durationMin),
        ])}
      />
      {plays.map((play) => (
        <PlayRow key={play.id} play={play} context="game" />
      ))}
      <ButtonRow>
        <Button
          {...buttonProps}
          icon="journal-outline"
          label={t('plays.allPlays')}
          onPress={() => openLog({ gameId })}
        />
        <Button
          {...buttonProps}
          icon="stats-chart-outline"
          label={t('stats.title')}
          onPress={() => pushRoute({ pathname: '/stats', params: { gameId } })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
