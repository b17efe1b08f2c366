import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';

const MIN_TILE_WIDTH = 86;

/** An icon above its label, inside ActionTiles. `isInset` suits a tile on a sheet. */
export function ActionTile({ icon, label, isInset = false, style, ...pressableProps }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={label}
      style={[
        styles.tile,
        isInset && styles.inset,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
        style,
        isLargeText && styles.row,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={26} color="primary" />
      <Text variant="label" align={isLargeText ? 'left' : 'center'} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function ActionTiles({ children }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', gap: spacing.md, minWidth: '100%', paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  inset: { backgroundColor: colors.background },
}));
