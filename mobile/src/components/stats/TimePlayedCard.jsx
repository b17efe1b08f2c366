import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { PLAYER_COLORS } from '../../lib/playerStyles.js';
import { sortDescending, sumField } from '../../lib/plays/stats.js';
import { radii, spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';
import { ChartCard } from './ChartCard.jsx';
import { useStatFormatters } from './useStatFormatters.js';

const NAMED_SEGMENT_COUNT = 4;
const SIZE = 120;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 16;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;

/** The segments run clockwise from the top, in the order of the legend. */
function Ring({ segments, label }) {
  const lengthPerMinute = CIRCUMFERENCE / sumField(segments, 'durationMin');
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {segments.map(({ color, durationMin }, index) => {
          const startLength = sumField(segments.slice(0, index), 'durationMin') * lengthPerMinute;
          return (
            <Circle
              key={color}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(1, durationMin * lengthPerMinute - gap), CIRCUMFERENCE]}
              transform={`rotate(${(startLength / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <Text variant="bodyStrong" allowFontScaling={false} align="center" style={styles.total}>
        {label}
      </Text>
    </View>
  );
}

export function TimePlayedCard({ games }) {
  const { t } = useTranslation();
  const { formatPercent, formatTotalTime } = useStatFormatters();
  const totalMin = sumField(games, 'durationMin');
  if (totalMin === 0) return null;

  const sortedGames = sortDescending(games, 'durationMin');
  const segments = [
    ...sortedGames
      .slice(0, NAMED_SEGMENT_COUNT)
      .map((game, index) => ({ ...game, color: PLAYER_COLORS[index] })),
    {
      name: t('stats.time.otherGames'),
      durationMin: sumField(sortedGames.slice(NAMED_SEGMENT_COUNT), 'durationMin'),
      color: PLAYER_COLORS.at(-1),
    },
  ].filter((segment) => segment.durationMin > 0);
  const share = formatPercent(segments[0].durationMin / totalMin);

  return (
    <ChartCard
      title={t('stats.time.title')}
      summary={t('stats.time.summary', { name: segments[0].name, share })}
    >
      <View style={styles.chart}>
        <Ring segments={segments} label={formatTotalTime(totalMin)} />
        <View style={styles.legend}>
          {segments.map(({ name, color, durationMin }) => (
            <View key={color} accessible style={styles.legendRow}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatTotalTime(durationMin)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  total: { maxWidth: SIZE - 2 * STROKE_WIDTH - spacing.sm },
  legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flexGrow: 1, flexShrink: 1 },
});
