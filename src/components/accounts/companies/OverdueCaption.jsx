import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Caption from '../../ui/Caption';
import { describeDueDate } from './companyLabels';

/** `amount` is the overdue part of a balance, and `dueDate` is its oldest due date. Wraps only between the two. */
export default function OverdueCaption({ amount, dueDate }) {
  const { currency } = useCenter();
  const ageText = describeDueDate({ nextDueDate: dueDate }, useToday());
  return (
    <Caption color="error">
      {joinDetails(
        formatMoney(amount, currency),
        ageText.replaceAll(' ', '\u00a0'),
      )}
    </Caption>
  );
}
