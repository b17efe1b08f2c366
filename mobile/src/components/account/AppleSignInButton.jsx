import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppleSignIn } from '../../state/account/signIn.js';
import { useServices } from '../../state/runtime.js';
import { sizes, spacing, useTheme } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';

export function AppleSignInButton({ onSession }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { appleSignIn } = useServices();
  const signIn = useAppleSignIn(onSession);

  return (
    <View style={styles.frame}>
      {signIn.isPending ? (
        <Button variant="outline" label={t('account.signIn.pending')} isLoading />
      ) : (
        <appleSignIn.Button isDark={isDark} height={sizes.button} onPress={() => signIn.mutate()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: spacing.md },
});
