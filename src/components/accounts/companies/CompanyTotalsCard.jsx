import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import FigureCard from '../../ui/FigureCard';
import { describeDueDate } from './companyLabels';

export default function CompanyTotalsCard({ company }) {
  const { currency } = useCenter();
  const today = useToday();
  return (
    <FigureCard
      figures={[
        {
          value: formatMoney(company.balance, currency),
          label: describeDueDate(company, today),
          color: isPositiveAmount(company.overdueAmount) ? 'error' : undefined,
        },
        { value: formatMoney(company.credit, currency), label: 'Credit' },
        {
          value: formatMoney(company.nextInvoice.total, currency),
          label: 'Next invoice',
        },
      ]}
    />
  );
}
