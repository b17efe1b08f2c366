import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { Text } from './Text.jsx';
import { useIsLargeText } from './useIsLargeText.js';

/**
 * A row in a card or a sheet. With `onPress` it ends in a chevron, unless `trailing` is given.
 * @param {object} props
 * @param {string} [props.value] Short text at the end of the row.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...props
}) {
  const isLargeText = useIsLargeText();
  const Container = props.onPress ? PressableScale : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container style={[styles.row, isLargeText && styles.tightRow]} {...props}>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" allowFontScaling={false} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  tightRow: { gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
});
