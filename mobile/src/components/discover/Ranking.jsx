import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useRanking } from '../../state/discover.js';
import { spacing } from '../../theme/index.js';
import { BoardGameGeekCredit } from '../games/BoardGameGeekCredit.jsx';
import { GameTheme } from '../games/GameTheme.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { List } from '../ui/List.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { RankingRow } from './RankingRow.jsx';
import { RankingSkeleton } from './RankingSkeleton.jsx';
import { TopGameCard } from './TopGameCard.jsx';

/** The daily popularity ranking, or the last stored one with its date. */
export function Ranking({ onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { query, refreshRanking, isCurrent } = useRanking();

  function renderEntry({ item: entry, index }) {
    const entryProps = { entry, onPress: () => onSelect(entry.game) };
    if (index > 0) return <RankingRow {...entryProps} />;
    return (
      <GameTheme game={entry.game}>
        <TopGameCard {...entryProps} />
      </GameTheme>
    );
  }

  function renderRanking(ranking) {
    const date = formatDate(ranking.date, 'dayMonth');
    return (
      <List
        data={ranking.items}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.game.id}
        getItemType={(_entry, index) => (index === 0 ? 'card' : 'row')}
        onRefresh={refreshRanking}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryNotice query={query} offlineMessage={t('discover.offline', { date })} />
            <SectionHeader
              title={isCurrent ? t('discover.popularToday') : t('discover.popular')}
              detail={date}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="podium-outline"
            title={t('discover.empty.title')}
            message={t('discover.empty.message')}
          />
        }
        ListFooterComponent={ranking.source === 'boardGameGeek' ? <BoardGameGeekCredit /> : null}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<RankingSkeleton />}>
      {renderRanking}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
