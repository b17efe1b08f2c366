import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlayFilterBar } from '../../src/components/plays/PlayFilterBar.jsx';
import { PlayList } from '../../src/components/plays/PlayList.jsx';
import { Button } from '../../src/components/ui/Button.jsx';
import { EmptyState } from '../../src/components/ui/EmptyState.jsx';
import { FloatingButton } from '../../src/components/ui/FloatingButton.jsx';
import { IconButton } from '../../src/components/ui/IconButton.jsx';
import { QueryView } from '../../src/components/ui/QueryView.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { useLoadNextPage } from '../../src/components/ui/useLoadNextPage.js';
import { EMPTY_FILTERS, hasActiveFilters } from '../../src/lib/plays/playList.js';
import { usePlayFilters, usePlayList } from '../../src/state/plays/plays.js';

export default function LogScreen() {
  const { t } = useTranslation();
  const [filters, updateFilters] = usePlayFilters();
  const query = usePlayList(filters);
  const loadNextPage = useLoadNextPage(query);
  const isLogEmpty =
    query.data?.length === 0 && !query.isPlaceholderData && !hasActiveFilters(filters);
  const logPlayAction = {
    icon: 'add',
    label: t('plays.logPlay'),
    onPress: () => router.navigate('/play/new'),
  };

  function renderPlays(plays) {
    if (isLogEmpty) {
      return (
        <EmptyState
          icon="trophy"
          title={t('plays.empty.title')}
          message={t('plays.empty.message')}
          action={logPlayAction}
        >
          <Button
            variant="plain"
            label={t('plays.empty.import')}
            onPress={() => router.navigate('/import-export')}
          />
        </EmptyState>
      );
    }
    if (plays.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={t('plays.noMatches.title')}
          message={t('plays.noMatches.message')}
          action={{ label: t('common.clearFilters'), onPress: () => updateFilters(EMPTY_FILTERS) }}
        />
      );
    }
    return (
      <>
        <PlayList plays={plays} filters={filters} onEndReached={loadNextPage} />
        <FloatingButton {...logPlayAction} />
      </>
    );
  }

  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.log')}>
        <IconButton
          icon="stats-chart-outline"
          label={t('stats.title')}
          onPress={() => router.navigate('/stats')}
        />
      </ScreenHeader>
      {!isLogEmpty && <PlayFilterBar filters={filters} onChange={updateFilters} />}
      <QueryView query={query}>{renderPlays}</QueryView>
    </Screen>
  );
}
