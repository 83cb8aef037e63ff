import { useCenter } from '../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../lib/money';

/** Returns SubmitFooter's `price` for a preview that has an `overageAmount`. */
export function useOveragePrice(query) {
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
