import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';
import tinycolor from 'tinycolor2';
import { darkColors, darkTheme, spacing, ThemeContext } from '../../theme/index.js';
import { PaneView } from '../panes/Pane.jsx';
import { IconButton } from './IconButton.jsx';
import { PhotoViewerPage } from './PhotoViewerPage.jsx';
import { Text } from './Text.jsx';
import { useSheetLifecycle } from './useSheetLifecycle.js';
import { useSheetMotion } from './useSheetMotion.js';

const DISMISS_DISTANCE = 120;
const MOUNTED_PAGE_COUNT = 3;

const renderPage = (photo) => <PhotoViewerPage uri={photo.uri} />;

/** PhotoViewer's frame in SheetHost. It is dark in both themes. */
export function PhotoViewerFrame(props) {
  const { photos, initialIndex, isOpen, isTop, onClose } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleRef = useSheetLifecycle(props);
  const { scrimStyle } = useSheetMotion({ isOpen, onClose });
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const title = t('common.photoViewer.position', { number: index + 1, total: photos.length });

  function showPhoto(nextIndex) {
    galleryRef.current.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  function handleVerticalPull({ translateY, released }) {
    'worklet';
    if (released && translateY > DISMISS_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <ThemeContext value={darkTheme}>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-hidden={!isTop}
        onAccessibilityEscape={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.viewer, !isOpen && styles.closing, scrimStyle]}
      >
        <StatusBar style="light" />
        <PaneView>
          <View style={[styles.bar, { top: 0, paddingTop: insets.top + spacing.md }]}>
            <Text
              ref={titleRef}
              role="heading"
              aria-live="polite"
              variant="label"
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
          </View>
          <Gallery
            ref={galleryRef}
            data={photos}
            renderItem={renderPage}
            initialIndex={initialIndex}
            windowSize={MOUNTED_PAGE_COUNT}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onVerticalPull={handleVerticalPull}
          />
          <View style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + spacing.md }]}>
            <IconButton
              icon="chevron-back"
              label={t('common.photoViewer.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <Text variant="detail" align="center" numberOfLines={4} style={styles.fill}>
              {photos[index]?.caption}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('common.photoViewer.next')}
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </PaneView>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: darkColors.surfaceInset },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: tinycolor(darkColors.surfaceInset).setAlpha(0.7).toRgbString(),
  },
});
