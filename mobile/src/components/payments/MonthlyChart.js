import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { G, Rect, Svg, Text } from 'react-native-svg';
import { FONT } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 16;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 7;
// Horizontal sizes are percentages of the width. The padding keeps the outer labels inside the canvas.
const PADDING_PERCENT = 4;
const BAR_WIDTH_RATIO = 0.72;

/** A bar for each of `months`. It is hidden from screen readers: the caller lists the same data as text. */
export default function MonthlyChart({ months }) {
  const { colors } = useTheme();
  const { format } = useLocale();

  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));
  const slotWidth = (100 - 2 * PADDING_PERCENT) / months.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const bars = months.map(({ month, amount }, index) => ({
    month,
    year: month.slice(0, 4),
    center: PADDING_PERCENT + slotWidth * (index + 0.5),
    height: Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * PLOT_HEIGHT),
    fill: amount > 0 ? colors.primary : colors.line,
  }));
  const labelInterval = Math.ceil(months.length / MAX_LABEL_COUNT);
  const labels = bars.filter((bar, index) => index % labelInterval === 0);

  return (
    <View aria-hidden>
      <Svg width="100%" height={PLOT_HEIGHT + 2 * LABEL_HEIGHT + 2}>
        {bars.map(({ month, center, height, fill }) => (
          <Rect
            key={month}
            x={`${center - barWidth / 2}%`}
            y={PLOT_HEIGHT - height}
            width={`${barWidth}%`}
            height={height}
            rx={2}
            fill={fill}
          />
        ))}
        {labels.map(({ month, year, center }, index) => (
          <G key={month} fill={colors.muted} fontFamily={FONT.regular} fontSize={12} textAnchor="middle">
            <Text x={`${center}%`} y={PLOT_HEIGHT + LABEL_HEIGHT}>
              {format.pattern(month, 'LLLL').slice(0, 3)}
            </Text>
            {year !== labels[index - 1]?.year && (
              <Text x={`${center}%`} y={PLOT_HEIGHT + 2 * LABEL_HEIGHT}>
                {year}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
