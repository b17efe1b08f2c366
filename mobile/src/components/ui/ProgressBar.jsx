import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme/index.js';

/** @param {{ label: string, progress: number }} props `progress` is from 0 to 1. */
export function ProgressBar({ label, progress, style }) {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
