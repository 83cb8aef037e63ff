import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { sizes, spacing } from '../../../theme/metrics';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { FIGURES } from './moneyLabels';

/** Each of `figures` opens `routeName` with its rows. */
export default function FigureRows({ figures, month, routeName }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  return (
    <View style={styles.rows}>
      {figures.map(({ figure, amount }) => (
        <Touchable
          key={figure}
          style={styles.row}
          onPress={() => navigation.navigate(routeName, { figure, month })}
        >
          <Row justify="space-between" wrap style={styles.text}>
            <Text color="textMuted">{FIGURES[figure].label}</Text>
            <Text variant="rowTitle">{formatMoney(amount, currency)}</Text>
          </Row>
          <Icon icon={ChevronRight} size={sizes.iconSmall} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
  },
  text: { flex: 1 },
});
