import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAME_SORT_NAMES, hasActiveGameFilters } from '../../lib/gameFilters.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { OptionSheet } from '../ui/OptionSheet.jsx';
import { Text } from '../ui/Text.jsx';
import { useSheet } from '../ui/useSheet.js';

/** The number of matching games, Clear filters and the sort. `view` is from useLibraryView. */
export function LibrarySummary({ view }) {
  const { t } = useTranslation();
  const sortSheet = useSheet();
  const isFiltered = hasActiveGameFilters(view.filters);
  const counts = { count: view.totalCount, matchCount: view.items.length };
  const sortLabel = t(`collection.sorts.${view.sortName}`);
  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {isFiltered ? t('collection.matchCount', counts) : t('collection.gameCount', counts)}
      </Text>
      {isFiltered && (
        <Button
          variant="plain"
          isCompact
          label={t('common.clearFilters')}
          onPress={view.clearFilters}
          style={styles.button}
        />
      )}
      <Button
        variant="plain"
        isCompact
        icon="swap-vertical"
        label={sortLabel}
        aria-label={t('collection.sortedBy', { sort: sortLabel })}
        onPress={sortSheet.open}
        style={[styles.button, styles.sort]}
      />
      <OptionSheet
        {...sortSheet.props}
        title={t('collection.sortTitle')}
        options={GAME_SORT_NAMES.map((name) => ({
          value: name,
          label: t(`collection.sorts.${name}`),
        }))}
        value={view.sortName}
        onChange={view.setSortName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  button: { gap: spacing.xs, paddingHorizontal: 0 },
  sort: { marginLeft: 'auto' },
});
