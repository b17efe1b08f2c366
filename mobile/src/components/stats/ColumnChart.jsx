import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../theme/index.js';

const HEIGHT = 148;
const LABEL_HEIGHT = 20;
const BASELINE_Y = HEIGHT - LABEL_HEIGHT;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7;
const MAX_LABEL_SCALE = 1.5;

/**
 * Labels that would collide are thinned out; the highest value always shows.
 * @param {object} props
 * @param {{ value: number, label: string, isMuted?: boolean }[]} props.columns
 * @param {number} [props.threshold] Drawn as a dashed line.
 */
export function ColumnChart({ columns, threshold }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system text size.
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const measureLongestText = (texts) =>
    Math.max(...texts.map((text) => String(text).length)) * CHARACTER_WIDTH * labelScale;
  const values = columns.map((column) => column.value);
  const maxValue = Math.max(1, ...values);
  const slotWidth = width / columns.length;
  const barWidth = Math.min(slotWidth * 0.66, MAX_BAR_WIDTH);
  const labelWidth = measureLongestText(columns.map((column) => column.label));
  const labelInterval = Math.ceil((labelWidth + CHARACTER_WIDTH) / slotWidth);
  const hasRoomForValues = measureLongestText(values) < slotWidth;
  const getBarHeight = (value) =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * (BASELINE_Y - LABEL_HEIGHT));

  function renderText(text, centerX, y, fill) {
    const halfWidth = measureLongestText([text]) / 2;
    const x = Math.min(Math.max(centerX, halfWidth), width - halfWidth);
    return (
      <SvgText
        {...{ x, y, fill }}
        fontFamily={fonts.medium}
        fontSize={FONT_SIZE * labelScale}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    );
  }

  function renderColumn({ value, label, isMuted }, index) {
    const centerX = (index + 0.5) * slotWidth;
    const topY = BASELINE_Y - getBarHeight(value);
    const showsValue = value > 0 && (hasRoomForValues || index === values.indexOf(maxValue));
    return (
      <G key={index}>
        <Rect
          x={centerX - barWidth / 2}
          y={topY}
          width={barWidth}
          height={getBarHeight(value)}
          rx={Math.min(5, barWidth / 2, getBarHeight(value) / 2)}
          fill={value === 0 || isMuted ? colors.border : colors.primary}
        />
        {showsValue && renderText(value, centerX, topY - 6, colors.textPrimary)}
        {index % labelInterval === 0 &&
          renderText(label, centerX, HEIGHT - 3, colors.textSecondary)}
      </G>
    );
  }

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {columns.map(renderColumn)}
          {threshold > 0 && (
            <Line
              x2={slotWidth * columns.filter((column) => !column.isMuted).length}
              y1={BASELINE_Y - getBarHeight(threshold)}
              y2={BASELINE_Y - getBarHeight(threshold)}
              stroke={colors.highlight}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
