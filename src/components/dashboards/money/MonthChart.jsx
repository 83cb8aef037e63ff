import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useCenter } from '../../../api/dashboards/home';
import { formatDate, formatMonthAndYear } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { useTheme } from '../../../theme';
import { opacities, radii, spacing } from '../../../theme/metrics';
import BarFill from '../../ui/BarFill';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

const CHART_HEIGHT = 96;
const BAR_WIDTH = '28%';
export const SERIES = {
  billed: { color: 'accent', x: '20%' },
  collected: { color: 'chartSecondary', x: '52%' },
};

/** Returns the y coordinate of an amount. Zero is the bottom edge, unless an amount is negative. */
function createScale(months) {
  const amounts = months.flatMap(({ billed, collected }) => [
    billed,
    collected,
  ]);
  const max = Math.max(1, ...amounts);
  const min = Math.min(0, ...amounts);
  return amount => (CHART_HEIGHT * (max - amount)) / (max - min);
}

export default function MonthChart({ months, selectedMonth, onSelect }) {
  const { colors } = useTheme();
  const { currency } = useCenter();
  const getY = createScale(months);
  const zeroY = getY(0);

  function renderMonth(totals) {
    const isSelected = totals.month === selectedMonth;
    return (
      <Touchable
        key={totals.month}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatMonthAndYear(totals.month)}: billed ${formatMoney(totals.billed, currency)}, collected ${formatMoney(totals.collected, currency)}`}
        style={styles.month}
        onPress={() => onSelect(totals.month)}
      >
        <BarFill baselineY={zeroY}>
          <Svg width="100%" height={CHART_HEIGHT}>
            <Line
              x1={0}
              x2="100%"
              y1={zeroY}
              y2={zeroY}
              stroke={colors.inputBorder}
            />
            {Object.entries(SERIES).map(([name, { color, x }]) => (
              <Rect
                key={name}
                x={x}
                y={Math.min(zeroY, getY(totals[name]))}
                width={BAR_WIDTH}
                height={Math.abs(zeroY - getY(totals[name]))}
                rx={radii.mark}
                fill={colors[color]}
                opacity={isSelected ? 1 : opacities.disabled}
              />
            ))}
          </Svg>
        </BarFill>
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'text' : 'textMuted'}
          align="center"
          compact
        >
          {formatDate(totals.month, 'MMM')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label="Billed and collected by month"
      style={styles.chart}
    >
      {months.map(renderMonth)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  month: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});
