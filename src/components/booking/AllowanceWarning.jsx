import { useBookingPreview } from '../../api/bookings';
import { useCenter } from '../../api/home';
import { formatMonthName } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import RefreshError from '../layout/RefreshError';
import Callout from '../ui/Callout';

export default function AllowanceWarning({ range }) {
  const { currency } = useCenter();
  const previewQuery = useBookingPreview(range);
  const preview = previewQuery.data;
  if (!preview?.overageHours)
    return (
      <RefreshError
        query={previewQuery}
        title="We couldn't check your allowance"
      />
    );
  return (
    <Callout
      tone="warning"
      title={`${preview.overageHours} h over your ${formatMonthName(preview.month)} allowance`}
      message={`${formatMoney(preview.overageAmount, currency)} plus tax goes on your next invoice.`}
    />
  );
}
