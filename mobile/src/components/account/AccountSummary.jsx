import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';
import { AccountAvatar } from './AccountAvatar.jsx';

export function AccountSummary({ email }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <AccountAvatar name={email} size={88} />
      <Text variant="button" align="center" style={styles.email}>
        {email ?? t('account.appleAccount')}
      </Text>
      <Text variant="detail" color="textSecondary" align="center">
        {t('account.summary')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.lg },
  email: { marginTop: spacing.md },
});
