import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { formatLife, formatLifeDelta, isPlayerOut } from '../../lib/table/lifeSession.js';
import { createThemedStyles, darkColors, radii, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { computeNumeralSize, OUT_ICON_SIZE } from './panelMetrics.js';
import { useRunningChange } from './useRunningChange.js';

function useBounceStyle(runningChange) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  useEffect(() => {
    if (runningChange === 0 || isMotionReduced) return;
    const peak = runningChange > 0 ? 1.08 : 0.92;
    scale.set(withSequence(withTiming(peak, { duration: 50 }), withTiming(1, { duration: 160 })));
  }, [runningChange, isMotionReduced, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

function getNameVariant({ isCompact, isLarge }) {
  if (isLarge) return 'sectionTitle';
  return isCompact ? 'label' : 'button';
}

/** A player's name, life and running change. `nameIcon` precedes the name. */
export function LifeReadout({ player, metrics, nameIcon }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runningChange = useRunningChange(player.life);
  const bounceStyle = useBounceStyle(runningChange);
  const isOut = isPlayerOut(player);
  const text = formatLife(player.life);
  const changeText = formatLifeDelta(runningChange);
  const changeWidth = runningChange === 0 ? 0 : 16 + 11 * changeText.length;
  const fontSize = computeNumeralSize(metrics, { text, isOut });

  return (
    <View style={[StyleSheet.absoluteFill, styles.readout]}>
      <View style={styles.nameRow}>
        <View style={styles.side} />
        {nameIcon && <Icon name={nameIcon} size={14} color="textOnPlayer" />}
        <Text
          variant={getNameVariant(metrics)}
          color="textOnPlayer"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {isOut && !metrics.isCompact
            ? t('table.counter.out', { name: player.name })
            : player.name}
        </Text>
        <View style={[styles.side, { minWidth: changeWidth }]}>
          {runningChange !== 0 && (
            <View style={[styles.change, { width: changeWidth }]}>
              <Text variant="button" color={darkColors.textPrimary} allowFontScaling={false}>
                {changeText}
              </Text>
            </View>
          )}
        </View>
      </View>
      {/* iOS clips glyphs in a short line, so margins remove the line's empty space instead. */}
      <Animated.View style={[styles.total, { marginVertical: -0.28 * fontSize }, bounceStyle]}>
        <Text
          variant="numeral"
          color="textOnPlayer"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 1.5 * fontSize }}
        >
          {text}
        </Text>
        {isOut && <Icon name="skull" size={OUT_ICON_SIZE * fontSize} color="textOnPlayer" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: { justifyContent: 'center', pointerEvents: 'none' },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
  },
  name: { flexShrink: 1, maxWidth: '70%' },
  side: { flex: 1, alignItems: 'center' },
  change: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnPlayer,
  },
  total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
