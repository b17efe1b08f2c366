import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { PlayerSurface } from '../table/PlayerSurface.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { CountdownRing } from './CountdownRing.jsx';

const MARKER_SIZE = 124;
const RING_WIDTH = 8;
const DISC_SIZE = MARKER_SIZE - 4 * RING_WIDTH;
const HALO_SIZE = MARKER_SIZE + 56;

function usePulseStyle() {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : 0.4);
  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = withRepeat(withTiming(1.08, { duration: 500 }), -1, true);
    scale.set(withSequence(withTiming(1, { duration: 160 }), pulse));
  }, [isMotionReduced, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

/**
 * The ring around one finger.
 * @param {object} props
 * @param {number | null} props.countdownKey A new value restarts the ring. Null hides it.
 * @param {string} [props.caption] Shown above the ring, where the finger does not cover it.
 */
export function TouchMarker({ touch, countdownKey, isChosen = false, caption }) {
  const styles = useStyles();
  const pulseStyle = usePulseStyle();
  const position = { left: touch.x - MARKER_SIZE / 2, top: touch.y - MARKER_SIZE / 2 };
  const ringStyle = { borderColor: touch.color, opacity: isChosen || caption ? 1 : 0.3 };
  return (
    <Animated.View
      testID={isChosen ? 'chosen-touch' : 'touch'}
      style={[styles.marker, position, pulseStyle]}
    >
      {isChosen && <View style={styles.halo} />}
      <View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />
      {countdownKey !== null && (
        <CountdownRing
          key={countdownKey}
          size={MARKER_SIZE}
          strokeWidth={RING_WIDTH}
          color={touch.color}
        />
      )}
      <PlayerSurface player={touch} patternOpacity={0.14} style={styles.disc}>
        {isChosen && <Icon name="flag" size={40} color="textOnPlayer" />}
      </PlayerSurface>
      {caption && (
        <View style={[styles.caption, { backgroundColor: touch.color }]}>
          <Text variant="button" color="textOnPlayer" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnPlayer,
  },
  ring: { borderWidth: RING_WIDTH, borderRadius: radii.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
  },
  caption: {
    position: 'absolute',
    bottom: MARKER_SIZE + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
}));
