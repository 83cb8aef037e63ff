import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatDate, formatMonthName, shiftMonth } from '../../../lib/dates';
import { formatMoney, isZeroAmount } from '../../../lib/money';
import { sizes, spacing } from '../../../theme/metrics';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { SERIES } from './MonthChart';
import Swatch from './Swatch';

/** The selected month's two amounts, which are also the chart's legend. */
export default function MonthHeadline({ totals }) {
  const { month, billedChangePercent: percent } = totals;
  return (
    <Row justify="space-between" wrap style={styles.headline}>
      <SeriesTotal
        totals={totals}
        figure="billed"
        label={`Billed in ${formatDate(month, 'MMM')}`}
        routeName="BilledEntries"
      >
        {Boolean(percent) && !isZeroAmount(totals.billed) && (
          <Text
            variant="caption"
            weight="bold"
            color={percent > 0 ? 'success' : 'textMuted'}
            aria-label={`${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} than in ${formatMonthName(shiftMonth(month, -1))}`}
          >
            {`${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`}
          </Text>
        )}
      </SeriesTotal>
      <SeriesTotal
        totals={totals}
        figure="collected"
        label="Collected"
        routeName="MoneyEntries"
      />
    </Row>
  );
}

function SeriesTotal({ totals, figure, label, routeName, children }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  return (
    <Touchable
      style={styles.total}
      onPress={() =>
        navigation.navigate(routeName, { figure, month: totals.month })
      }
    >
      <Row gap="label">
        <Swatch color={SERIES[figure].color} />
        <Text variant="section" color="textMuted">
          {label}
        </Text>
      </Row>
      <Row gap="label" align="baseline">
        <Text variant="heading" weight="extrabold">
          {formatMoney(totals[figure], currency)}
        </Text>
        {children}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.card, paddingTop: spacing.card },
  total: { maxWidth: '100%', minHeight: sizes.touchTarget, gap: spacing.xxs },
});
