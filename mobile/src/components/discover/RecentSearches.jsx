import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecentSearches } from '../../state/discover.js';
import { spacing } from '../../theme/index.js';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';

export function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const { searches, clearSearches } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <View role="group" aria-label={t('discover.recent.title')} style={styles.row}>
      <ChipRow>
        {searches.map((search) => (
          <Chip key={search} icon="time-outline" label={search} onPress={() => onSelect(search)} />
        ))}
        <Chip
          icon="close"
          label={t('discover.recent.clear')}
          aria-label={t('discover.recent.clearLabel')}
          onPress={clearSearches}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
});
