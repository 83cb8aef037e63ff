import { StyleSheet } from 'react-native';
import { formatMoney, isNegativeAmount } from '../../../lib/money';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

/** A ListRow that ends in `amount`. */
export default function ChargeRow({ amount, currency, ...rowProps }) {
  return (
    <ListRow
      trailing={
        <Text
          variant="rowTitle"
          color={isNegativeAmount(amount) ? 'success' : 'text'}
          style={styles.amount}
        >
          {formatMoney(amount, currency)}
        </Text>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
