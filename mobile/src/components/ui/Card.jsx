import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { PressableScale } from './PressableScale.jsx';

/** A bordered surface. It is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? PressableScale : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
