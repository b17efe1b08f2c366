import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { joinDetails } from '../../lib/text.js';
import { sizes, spacing, useTheme } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;
const BAR_HEIGHT = 8;

function BarRow({ name, leading, value, detail, ratio, color, onPress }) {
  const { colors } = useTheme();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <PressableScale
      aria-label={joinDetails([name, detail, value])}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...shape} width="100%" fill={colors.surfaceInset} />
          <Rect {...shape} width={`${ratio * 100}%`} fill={color ?? colors.primary} />
        </Svg>
      </View>
    </PressableScale>
  );
}

/**
 * A horizontal bar chart that shows its first rows, and more on request.
 * @param {object} props
 * @param {{ id: string, name: string }[]} props.items
 * @param {(item: object) => object} props.getRowProps Gives `leading`, `value`, `detail`, `color`,
 *   `onPress` and the bar's `ratio`, from 0 to 1.
 */
export function BarList({ items, getRowProps }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The last row takes no more space than the button that would reveal it.
  const hasMoreRows = items.length > rowCount + 1;
  return (
    <View>
      {(hasMoreRows ? items.slice(0, rowCount) : items).map((item) => (
        <BarRow key={item.id} name={item.name} {...getRowProps(item)} />
      ))}
      {hasMoreRows && (
        <Button
          variant="plain"
          isCompact
          label={t('stats.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
  content: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  showMore: { marginBottom: -spacing.sm },
});
