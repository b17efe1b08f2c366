import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';

/** The heading of a sign-in step. `children` follow its message. */
export function StepIntro({ title, message, children }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="screenTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { marginVertical: spacing.md },
  title: { marginBottom: spacing.sm },
});
