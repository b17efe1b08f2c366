import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { buildPlayListRows, isDateSort } from '../../lib/plays/playList.js';
import { joinDetails } from '../../lib/text.js';
import { useRefreshPlays } from '../../state/plays/plays.js';
import { spacing } from '../../theme/index.js';
import { List } from '../ui/List.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { PlayRow } from './PlayRow.jsx';
import { usePlayText } from './usePlayText.js';

function DayHeading({ date, totals = {} }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { describeDay } = usePlayText();
  const detail = joinDetails([
    totals.playCount && t('plays.playCount', { count: totals.playCount }),
    totals.durationMin && formatDuration(totals.durationMin),
  ]);
  return <SectionHeader title={describeDay(date)} detail={detail} style={styles.row} />;
}

export function PlayList({ plays, filters, onEndReached }) {
  const { sort } = filters;
  const listRef = useRef(null);
  const refreshPlays = useRefreshPlays();
  const rows = useMemo(() => buildPlayListRows(plays, sort), [plays, sort]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function renderItem({ item }) {
    if (item.type === 'day') return <DayHeading date={item.date} totals={item.totals} />;
    const context = isDateSort(sort) ? 'day' : undefined;
    return <PlayRow play={item.play} context={context} style={styles.row} />;
  }

  return (
    <List
      ref={listRef}
      hasFloatingButton
      data={rows}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onRefresh={refreshPlays}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
});
