import { useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { createI18n } from '../../i18n/createI18n.js';
import { describeError } from '../../i18n/describeError.js';
import { resolveLanguageTag } from '../../lib/language.js';
import { localization } from '../../services/localization.js';
import { darkTheme, lightTheme, spacing, ThemeContext } from '../../theme/index.js';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Text } from '../ui/Text.jsx';

const createDeviceI18n = () =>
  createI18n(resolveLanguageTag('system', localization.getLanguageTags()));

/** Replaces the app after a failed launch or a render error, so it relies on no provider. */
export function FailureScreen({ error, retry }) {
  const [{ t }] = useState(createDeviceI18n);
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  return (
    <ThemeContext value={theme}>
      <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <EmptyState
          icon="construct-outline"
          title={t('common.failure.title')}
          message={t('common.failure.message', { cause: describeError(t, error) })}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
        >
          <Text selectable variant="caption" color="textSecondary" align="center">
            {error.message}
          </Text>
        </EmptyState>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingVertical: spacing.xxxl },
});
