import { View } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { createStyleHook } from '../../../theme';
import { sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Text from '../../ui/Text';
import { describeDueDate } from './companyLabels';

export default function CompanyTotalsCard({ company }) {
  const styles = useStyles();
  const today = useToday();
  return (
    <Card>
      <View style={styles.clip}>
        <View style={styles.cells}>
          <TotalCell
            amount={company.balance}
            label={describeDueDate(company, today)}
            isOverdue={isPositiveAmount(company.overdueAmount)}
          />
          <TotalCell amount={company.credit} label="Credit" />
          <TotalCell amount={company.nextInvoice.total} label="Next invoice" />
        </View>
      </View>
    </Card>
  );
}

function TotalCell({ amount, label, isOverdue = false }) {
  const styles = useStyles();
  const { currency } = useCenter();
  return (
    <View accessible style={styles.cell}>
      <Text
        variant="heading"
        weight="extrabold"
        color={isOverdue ? 'error' : 'text'}
        compact
      >
        {formatMoney(amount, currency)}
      </Text>
      <Caption color={isOverdue ? 'error' : 'textMuted'}>{label}</Caption>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  clip: { overflow: 'hidden' },
  // The negative margin clips the divider of the first cell in each line.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.md,
    marginLeft: -spacing.sm - sizes.border,
  },
  cell: {
    flexGrow: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.divider,
  },
}));
