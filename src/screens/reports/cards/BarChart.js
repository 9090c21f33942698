import { clamp } from 'lodash';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useFormat } from '../../../context/FormatContext';
import { fonts, useLayout, useTheme } from '../../../theme';
import { formatTick, getChartBounds } from './chartScale';

const AXIS_WIDTH = 40;
const TOP_PADDING = 18;
const LABEL_HEIGHT = 20;
const MIN_LABEL_WIDTH = 32;
const MAX_BAR_WIDTH = 28;
const VALUE_CHARACTER_WIDTH = 7;

/** Returns the path of a bar from `baseY` to `tipY` whose tip is rounded. */
function buildBarPath({ x, width, baseY, tipY }) {
  const radius = Math.min(6, width / 2, Math.abs(baseY - tipY));
  const shoulderY = tipY + Math.sign(baseY - tipY) * radius;
  const right = x + width;
  return (
    `M${x},${baseY} V${shoulderY} Q${x},${tipY} ${x + radius},${tipY} ` +
    `H${right - radius} Q${right},${tipY} ${right},${shoulderY} V${baseY} Z`
  );
}

function ChartText({ color, isStrong, ...textProps }) {
  const fontFamily = isStrong ? fonts.semibold : fonts.regular;
  return <SvgText fontSize={11} fontFamily={fontFamily} fill={color} {...textProps} />;
}

/** `bars` are `{label, description, value, formattedValue}`. A tap selects a bar. */
export function BarChart({ bars, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const format = useFormat();
  const height = useLayout().isTablet ? 172 : 156;
  const [width, setWidth] = useState(0);

  const { minimum, maximum } = getChartBounds(bars.map(bar => bar.value));
  const plotHeight = height - TOP_PADDING - LABEL_HEIGHT;
  const getY = value => TOP_PADDING + (plotHeight * (maximum - value)) / (maximum - minimum);
  const slotWidth = (width - AXIS_WIDTH) / bars.length;
  const getCenterX = index => AXIS_WIDTH + (index + 0.5) * slotWidth;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const labelStep = Math.ceil(MIN_LABEL_WIDTH / slotWidth);
  const ticks = minimum < 0 ? [0, maximum] : [0, maximum / 2, maximum];
  const selectedBar = bars[selectedIndex];
  const valueInset = (selectedBar.formattedValue.length * VALUE_CHARACTER_WIDTH) / 2;
  const valueX = clamp(getCenterX(selectedIndex), AXIS_WIDTH + valueInset, width - valueInset);
  // The label clears every bar under it, and not only the selected one.
  const coveredValues = bars
    .filter((_, index) => Math.abs(getCenterX(index) - valueX) < valueInset + barWidth / 2)
    .map(bar => bar.value);
  const valueY = getY(Math.max(0, ...coveredValues)) - 6;

  const renderTick = tick => (
    <G key={tick}>
      <Line x1={AXIS_WIDTH} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
      <ChartText x={0} y={getY(tick) + 4} color={colors.textSecondary}>
        {formatTick(tick, format)}
      </ChartText>
    </G>
  );

  const renderBar = (bar, index) => {
    const isSelected = index === selectedIndex;
    const x = getCenterX(index) - barWidth / 2;
    return (
      <G key={index}>
        <Path
          d={buildBarPath({ x, width: barWidth, baseY: getY(0), tipY: getY(bar.value) })}
          fill={isSelected ? colors.accent : colors.chartBar}
        />
        {(index - selectedIndex) % labelStep === 0 ? (
          <ChartText
            x={getCenterX(index)}
            y={height - 3}
            textAnchor="middle"
            isStrong={isSelected}
            color={isSelected ? colors.primaryText : colors.textSecondary}
          >
            {bar.label}
          </ChartText>
        ) : null}
      </G>
    );
  };

  return (
    <View style={{ height }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > AXIS_WIDTH ? (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {ticks.map(renderTick)}
          {bars.map(renderBar)}
          <Line
            x1={getCenterX(selectedIndex)}
            x2={getCenterX(selectedIndex)}
            y1={valueY + 6}
            y2={getY(Math.max(selectedBar.value, 0))}
            stroke={colors.outline}
            strokeDasharray="2 2"
          />
          <Rect
            x={valueX - valueInset}
            y={valueY - 12}
            width={2 * valueInset}
            height={16}
            rx={4}
            fill={colors.surface}
          />
          <ChartText x={valueX} y={valueY} textAnchor="middle" isStrong color={colors.text}>
            {selectedBar.formattedValue}
          </ChartText>
        </Svg>
      ) : null}
      <View style={styles.targets}>
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`${bar.description}, ${bar.formattedValue}`}
            onPress={() => onSelect(index)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { flex: 1, flexDirection: 'row', marginLeft: AXIS_WIDTH },
  target: { flex: 1 },
});
