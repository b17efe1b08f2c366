import Slider from '@react-native-community/slider';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { prefetchPage, usePageImage } from '../../state/rulebooks/pages.js';
import { useRuntime } from '../../state/runtime.js';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';
import { ZoomablePage } from './ZoomablePage.jsx';

const MIN_SLIDER_PAGE_COUNT = 13;

/** Shows a rulebook a page at a time. `rects` are highlighted on `initialPage`. */
export function PageViewer({ rulebookId, pageCount, initialPage = 1, rects = [] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const [page, setPage] = useState(initialPage);
  const [draggedPage, setDraggedPage] = useState(null);
  const imageQuery = usePageImage({ rulebookId, page });
  const pageLabel = t('rulebooks.viewer.page', { page: draggedPage ?? page, pageCount });

  useEffect(() => {
    if (page < pageCount) prefetchPage(runtime, { rulebookId, page: page + 1 });
  }, [runtime, rulebookId, page, pageCount]);

  function openPage(nextPage) {
    setDraggedPage(null);
    setPage(nextPage);
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.frame}>
        <QueryView
          query={imageQuery}
          skeleton={<Skeleton height="100%" />}
          offlineMessage={t('rulebooks.viewer.offline')}
        >
          {(uri) => (
            <ZoomablePage
              key={uri}
              uri={uri}
              label={pageLabel}
              rects={page === initialPage ? rects : []}
            />
          )}
        </QueryView>
      </View>
      {pageCount >= MIN_SLIDER_PAGE_COUNT && (
        <Slider
          accessibilityLabel={pageLabel}
          minimumValue={1}
          maximumValue={pageCount}
          step={1}
          value={page}
          onSlidingStart={setDraggedPage}
          // A screen reader changes the value without starting or completing a slide.
          onValueChange={draggedPage === null ? setPage : setDraggedPage}
          onSlidingComplete={openPage}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('rulebooks.viewer.previous')}
          disabled={page <= 1}
          onPress={() => openPage(page - 1)}
        />
        <View style={styles.caption}>
          <Text variant="label" align="center">
            {pageLabel}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('rulebooks.viewer.zoomHint')}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('rulebooks.viewer.next')}
          disabled={page >= pageCount}
          onPress={() => openPage(page + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, paddingHorizontal: spacing.screen },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  slider: { flexGrow: 0, flexBasis: sizes.touchTarget, marginBottom: -spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  caption: { flex: 1 },
}));
