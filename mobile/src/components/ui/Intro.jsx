import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Illustration } from './Illustration.jsx';
import { Text } from './Text.jsx';
import { useIsLargeText } from './useIsLargeText.js';

/** A centred title and message, under an illustration of `icon`. `children` end the message. */
export function Intro({ icon, title, message, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.intro}>
      {icon && !isLargeText && <Illustration icon={icon} style={styles.illustration} />}
      <Text role="heading" variant="sectionTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.message}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignSelf: 'stretch', alignItems: 'center', marginBottom: spacing.md },
  illustration: { marginBottom: spacing.md },
  title: { maxWidth: '100%', marginVertical: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
});
