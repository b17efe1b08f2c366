import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { useIsSignedIn } from '../../state/session.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';

const STATUS_ICONS = {
  paid: { name: 'hourglass-outline', color: 'primary' },
  cancelled: { name: 'close-circle-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'danger' },
  nothingToRestore: { name: 'information-circle-outline', color: 'textSecondary' },
  signInToRestore: { name: 'information-circle-outline', color: 'textSecondary' },
};

function getStatus({ error, outcome }, isSignedIn) {
  if (error) return 'failed';
  return outcome === 'nothingToRestore' && !isSignedIn ? 'signInToRestore' : outcome;
}

/** Says why the latest purchase or restore has not made the user Pro. */
export function CheckoutStatus({ checkout }) {
  const { t } = useTranslation();
  const status = getStatus(checkout, useIsSignedIn());
  const cause = checkout.error && describeError(t, checkout.error);
  const message = status in STATUS_ICONS ? t(`pro.status.${status}`, { cause }) : null;

  useAnnouncement(message);

  if (!message) return null;
  return (
    <View style={styles.status}>
      <Icon size={22} {...STATUS_ICONS[status]} />
      <Text variant="detail" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {status === 'signInToRestore' && (
        <Button
          variant="secondary"
          isCompact
          label={t('account.signIn.title')}
          onPress={() => router.navigate('/sign-in?reason=pro')}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  message: { flex: 1 },
  action: { maxWidth: '45%' },
});
