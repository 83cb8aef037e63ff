import { formatMoney } from '../../lib/money';
import Text from './Text';

const MAX_FULL_SIZE_LENGTH = 10;

/** A screen's main amount, which shrinks to stay on one line. */
export default function Amount({ amount, currency, ...props }) {
  const text = formatMoney(amount, currency);
  return (
    <Text
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'amount'}
      numberOfLines={1}
      adjustsFontSizeToFit
      compact
      {...props}
    >
      {text}
    </Text>
  );
}
