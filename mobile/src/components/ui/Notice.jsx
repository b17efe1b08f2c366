import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/**
 * A status banner.
 * @param {object} props
 * @param {string} [props.tone] The theme colour of the icon.
 * @param {object} [props.action] The props of its Button.
 * @param {boolean} [props.isDocked] Spans the screen under scrolling cards, instead of being one.
 */
export function Notice({
  icon,
  tone = 'textSecondary',
  title,
  message,
  action,
  isDocked = false,
  style,
  children,
}) {
  return (
    <Card style={[styles.notice, isDocked && styles.docked, style]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(message) && (
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        )}
        {children}
        {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  docked: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: 0,
    borderWidth: 0,
    borderTopWidth: 1,
    backgroundColor: 'transparent',
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
