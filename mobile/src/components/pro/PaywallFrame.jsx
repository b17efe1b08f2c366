import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { navigateBack } from '../ui/navigateBack.js';
import { Screen } from '../ui/Screen.jsx';

/** The Paywall's backdrop and top bar. The bar offers Restore purchases when it has a `checkout`. */
export function PaywallFrame({ checkout, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen>
      <LinearGradient colors={[colors.proBackdrop, colors.background]} style={styles.backdrop} />
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        {checkout && (
          <Button
            variant="outline"
            isCompact
            label={t('pro.restore')}
            disabled={checkout.isPurchasing}
            isLoading={checkout.isRestoring}
            onPress={checkout.startRestore}
            style={styles.restore}
          />
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 400 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  restore: { flexShrink: 1 },
});
