import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** Marks a control that opens the Paywall. */
export function ProLock() {
  const { t } = useTranslation();
  return (
    <View style={styles.lock}>
      <Icon name="lock-closed" size={13} color="highlight" />
      <Text variant="label" color="highlight">
        {t('music.pro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
