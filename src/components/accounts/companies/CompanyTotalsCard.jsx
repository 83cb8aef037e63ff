import { useNavigation } from '@react-navigation/native';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import FigureCard from '../../ui/FigureCard';
import { describeDueDate } from './companyLabels';

export default function CompanyTotalsCard({ company }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const today = useToday();
  const companyId = company.id;
  const openLedger = group =>
    navigation.navigate('DeskLedger', { companyId, group });
  return (
    <FigureCard
      figures={[
        {
          value: formatMoney(company.balance, currency),
          label: describeDueDate(company, today),
          color: isPositiveAmount(company.overdueAmount) ? 'error' : undefined,
          onPress: () =>
            navigation.navigate('DeskInvoices', { companyId, status: 'open' }),
        },
        {
          value: formatMoney(company.credit, currency),
          label: 'Credit',
          onPress: () => openLedger('credit'),
        },
        {
          value: formatMoney(company.deposit, currency),
          label: 'Deposit',
          onPress: () => openLedger('deposit'),
        },
      ]}
    />
  );
}
