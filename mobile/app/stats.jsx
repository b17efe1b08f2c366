import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../src/components/stats/PeriodPicker.jsx';
import { StatsReport } from '../src/components/stats/StatsReport.jsx';
import { StatsSkeleton } from '../src/components/stats/StatsSkeleton.jsx';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { IconButton } from '../src/components/ui/IconButton.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { usePushRoute } from '../src/components/ui/usePushRoute.js';
import { getPeriodRange } from '../src/lib/plays/stats.js';
import { useStoredGame } from '../src/state/games.js';
import { useStats } from '../src/state/plays/stats.js';
import { useServices } from '../src/state/runtime.js';

/** The stats of all games, or of the one in the `gameId` parameter. */
export default function StatsScreen() {
  const { t } = useTranslation();
  const pushRoute = usePushRoute();
  const { clock } = useServices();
  const { gameId } = useLocalSearchParams();
  const { data: game } = useStoredGame(gameId);
  const [selection, setSelection] = useState({ period: 'all', offset: 0 });
  const range = getPeriodRange(selection.period, selection.offset, clock.now());
  const query = useStats({ range, gameId });

  const renderStats = (stats) =>
    stats.games.length > 0 ? (
      <StatsReport stats={stats} gameId={gameId} />
    ) : (
      <EmptyState
        icon="stats-chart"
        title={range ? t('stats.emptyPeriod.title') : t('plays.empty.title')}
        message={range ? t('stats.emptyPeriod.message') : t('stats.emptyMessage')}
        action={{
          icon: 'add',
          label: t('plays.logPlay'),
          onPress: () => pushRoute({ pathname: '/play/new', params: { gameId } }),
        }}
      />
    );

  return (
    <Screen>
      <ScreenHeader title={game?.name ?? t('stats.title')}>
        <IconButton
          icon="people-outline"
          label={t('plays.players.title')}
          onPress={() => router.navigate('/players')}
        />
      </ScreenHeader>
      <PeriodPicker selection={selection} range={range} onChange={setSelection} />
      <QueryView query={query} skeleton={<StatsSkeleton />}>
        {renderStats}
      </QueryView>
    </Screen>
  );
}
