import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { usePaneStyle } from '../panes/Pane.jsx';
import { IconButton } from './IconButton.jsx';
import { SheetScrollView } from './SheetScrollView.jsx';
import { Text } from './Text.jsx';
import { useSheetLifecycle } from './useSheetLifecycle.js';
import { useSheetMotion } from './useSheetMotion.js';

/** The scrim, panel and header of one sheet in SheetHost. `backdrop` lies behind the content. */
export function SheetFrame(props) {
  const { isOpen, isTop, isFullHeight, title, subtitle, footer, children, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paneStyle = usePaneStyle();
  const titleRef = useSheetLifecycle(props);
  const closeSheet = () => onClose();
  const { dragGesture, scrimStyle, panelStyle } = useSheetMotion({ isOpen, onClose: closeSheet });

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={closeSheet} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[paneStyle, styles.positioner, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          {props.backdrop}
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.fill}>
                  <Text ref={titleRef} role="heading" variant="sectionTitle" numberOfLines={3}>
                    {title}
                  </Text>
                  {Boolean(subtitle) && (
                    <Text variant="caption" color="textSecondary" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  positioner: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.sm },
}));
