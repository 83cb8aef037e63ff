import { useCenter } from '../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../lib/money';

/** Returns SubmitFooter's `price` for the preview of a booking, a series or a move. */
export function useBookingPrice(query) {
  const { currency } = useCenter();
  return {
    query,
    describe: ({ overageAmount }) => ({
      label: 'Price',
      value: isPositiveAmount(overageAmount)
        ? `${formatMoney(overageAmount, currency)} plus tax`
        : 'No extra charge',
    }),
  };
}
