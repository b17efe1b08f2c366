import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { PlayerSurface } from '../table/PlayerSurface.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';
import { getTeamStyle } from './teamStyle.js';

const DISC_OFFSETS = [spacing.xl, 0, spacing.xl];

/** Fills the touch area while no finger is on it. */
export function TouchPrompt({ title, message }) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.prompt}>
      {!isLargeText && (
        <View style={styles.discs}>
          {DISC_OFFSETS.map((marginTop, index) => (
            <PlayerSurface
              key={index}
              player={getTeamStyle(index)}
              style={[styles.disc, { marginTop }]}
            >
              <Icon name="finger-print" size={38} color="textOnPlayer" />
            </PlayerSurface>
          ))}
        </View>
      )}
      <Text variant="sectionTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.screen },
  discs: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: radii.pill,
  },
});
