import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Illustration } from '../ui/Illustration.jsx';
import { Text } from '../ui/Text.jsx';

/** The heading of each step into a room. A step that opens the keyboard has no space for `icon`. */
export function RoomIntro({ icon, title, message }) {
  return (
    <View style={styles.intro}>
      {icon && <Illustration icon={icon} />}
      <Text role="heading" variant="sectionTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
