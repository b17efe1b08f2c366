import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { radii, sizes, spacing } from '../../theme/index.js';
import { useOpenDetail } from '../panes/detailNavigation.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { FieldError } from '../ui/FieldError.jsx';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';

/**
 * The Profile card of a list of games. Its heading opens the list, and `children` preview it.
 * @param {object} props
 * @param {'collection' | 'wishlist'} props.listName
 * @param {number} [props.itemCount] Undefined while loading and after an `error`.
 * @param {{ message: string, action: object }} props.emptyState `action` holds Button props.
 */
export function LibraryCard({ listName, title, itemCount, error, emptyState, children }) {
  const { t } = useTranslation();
  const openList = useOpenDetail('library', () => router.navigate(`/${listName}`));
  const marker = useSelectionMarker('library', listName);
  return (
    <Card role="group" aria-label={title} style={[styles.card, marker.style]}>
      <PressableScale
        accessibilityState={marker.accessibilityState}
        onPress={() => openList(listName)}
        style={styles.header}
      >
        <SectionHeader
          title={title}
          detail={itemCount > 0 && t('collection.gameCount', { count: itemCount })}
          style={styles.title}
        />
        <Icon name="chevron-forward" size={18} />
      </PressableScale>
      <FieldError message={error && describeError(t, error)} />
      {itemCount === undefined && !error && <Skeleton height={72} radius={radii.thumbnail} />}
      {itemCount === 0 && (
        <>
          <Text variant="detail" color="textSecondary">
            {emptyState.message}
          </Text>
          <Button
            variant="secondary"
            isCompact
            icon="add"
            style={styles.add}
            {...emptyState.action}
          />
        </>
      )}
      {itemCount > 0 && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignItems: 'center' },
  add: { alignSelf: 'flex-start', marginTop: spacing.md },
});
