import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme/index.js';

// Anchoring would keep a row that was just added at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A virtualized list inside the screen margin.
 * @param {object} props
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.hasFloatingButton] Leaves room for the button under the last row.
 */
export function List({ onRefresh, hasFloatingButton = false, ...listProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={hasFloatingButton ? styles.contentAboveButton : styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  contentAboveButton: {
    paddingHorizontal: spacing.screen,
    paddingBottom: sizes.button + spacing.xl,
  },
});
