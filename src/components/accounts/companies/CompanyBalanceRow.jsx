import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Text from '../../ui/Text';
import CompanyBadge, { getCompanyStatus } from './CompanyBadge';
import { describeDueDate } from './companyLabels';
import CompanyRow from './CompanyRow';

/** A row of the Clients list. It ends in the balance if there is one, and otherwise in the status. */
export default function CompanyBalanceRow({ company, onPress }) {
  const { currency } = useCenter();
  const today = useToday();
  if (!isPositiveAmount(company.balance)) {
    const status = getCompanyStatus(company, today);
    return (
      <CompanyRow
        company={company}
        trailing={status ? <Badge {...status} /> : undefined}
        onPress={onPress}
      />
    );
  }
  const isOverdue = isPositiveAmount(company.overdueAmount);
  return (
    <CompanyRow
      company={company}
      trailing={
        <Column align="flex-end">
          <Text variant="rowTitle">
            {formatMoney(company.balance, currency)}
          </Text>
          <Caption color={isOverdue ? 'error' : 'textMuted'}>
            {isOverdue && company.overdueAmount !== company.balance
              ? `${formatMoney(company.overdueAmount, currency)} late`
              : describeDueDate(company, today)}
          </Caption>
        </Column>
      }
      onPress={onPress}
    >
      <CompanyBadge company={company} />
    </CompanyRow>
  );
}
