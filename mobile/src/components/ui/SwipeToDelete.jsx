import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { usePlayHaptic } from '../../state/settings.js';
import { spacing } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const DELETE_DISTANCE = 110;

/**
 * Calls `onDelete` when its row is swiped left. `children(rowProps)` renders the row
 * and spreads those props on it, which offers the same action to a screen reader.
 * In a list that recycles rows, give it the item's id as `key`.
 */
export function SwipeToDelete({ onDelete, children }) {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  const [isSwiping, setIsSwiping] = useState(false);

  function deleteRow() {
    playHaptic('impact');
    onDelete();
  }

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color="danger" />
      <Text variant="label" color="danger">
        {t('common.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={deleteRow}
    >
      {children({
        // Releasing a swipe must not also press the row.
        disabled: isSwiping,
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: deleteRow,
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
