import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { computePassageFocus, fitPage, MAX_PAGE_SCALE } from '../../lib/pageFocus.js';
import { createThemedStyles } from '../../theme/index.js';

const formatPercentage = (fraction) => `${fraction * 100}%`;

function getRectStyle({ x, y, width, height }) {
  return {
    left: formatPercentage(x),
    top: formatPercentage(y),
    width: formatPercentage(width),
    height: formatPercentage(height),
  };
}

/** A page image with `rects` highlighted. It opens zoomed to the highlight. */
export function ZoomablePage({ uri, label, rects }) {
  const styles = useStyles();
  const zoomRef = useRef(null);
  const [container, setContainer] = useState(null);
  const [aspectRatio, setAspectRatio] = useState(null);
  const page = container && aspectRatio && fitPage(container, aspectRatio);

  // ResumableZoom clamps a transform to the page size, which it learns in the same layout pass.
  function focusPassage() {
    const transform = computePassageFocus({ container, page, rects });
    requestAnimationFrame(() => zoomRef.current?.setTransformState(transform, false));
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden pane reports an empty layout.
    if (layout.height > 0) setContainer(layout);
  }

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      {page ? (
        <ResumableZoom ref={zoomRef} maxScale={MAX_PAGE_SCALE} extendGestures>
          <View accessible role="img" aria-label={label} style={page} onLayout={focusPassage}>
            <Image
              source={uri}
              accessibilityLabel=""
              allowDownscaling={false}
              style={styles.fill}
            />
            {rects.map((rect, index) => (
              <View key={index} testID="highlight" style={[styles.highlight, getRectStyle(rect)]} />
            ))}
          </View>
        </ResumableZoom>
      ) : (
        <Image
          source={uri}
          accessibilityLabel=""
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={styles.measuring}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  measuring: { flex: 1, opacity: 0 },
  highlight: { position: 'absolute', borderRadius: 1, backgroundColor: colors.passageHighlight },
}));
