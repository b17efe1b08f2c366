import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme/index.js';
import { usePane } from '../panes/paneContexts.js';

/**
 * A screen's scrolling content, which keeps the focused field above the keyboard.
 * @param {{ footer?: React.ReactNode }} props The primary action. It rides on top of the keyboard.
 */
export function ScrollBody({ footer, contentStyle, ...scrollProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isAboveHinge } = usePane();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollProps}
      />
      {footer && (
        <KeyboardStickyView enabled={!isAboveHinge} offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
