import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import {
  formatMoney,
  formatRoundedMoney,
  isPositiveAmount,
} from '../../../lib/money';
import { sizes } from '../../../theme/metrics';
import Amount from '../../ui/Amount';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import ShareBar from '../../ui/ShareBar';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { DEBT_AGES } from './moneyLabels';
import Swatch from './Swatch';

const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;
const MAX_SINGLE_ROW_AMOUNT = 999_999;

export default function OwedCard({ overview: { owed, owedByAge } }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow =
    width >= MIN_SINGLE_ROW_WINDOW_WIDTH * fontScale &&
    Number(owed) <= MAX_SINGLE_ROW_AMOUNT;
  const segments = owedByAge.map(({ age, amount }) => ({
    color: DEBT_AGES[age].color,
    fraction: amount / owed,
  }));
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Debtors')}>
        <Row>
          <Column fill>
            <Text variant="section" color="textMuted">
              Owed to you
            </Text>
            <Amount amount={owed} currency={currency} variant="display" />
          </Column>
          <Icon icon={ChevronRight} />
        </Row>
      </Touchable>
      {isPositiveAmount(owed) && (
        <Column gap="xs">
          <ShareBar segments={segments} />
          <View style={styles.legend}>
            {owedByAge.map(({ age, amount }) => (
              <AgeButton
                key={age}
                age={age}
                amount={amount}
                isSingleRow={isSingleRow}
              />
            ))}
          </View>
        </Column>
      )}
    </Card>
  );
}

function AgeButton({ age, amount, isSingleRow }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const { label, shortLabel = label, color } = DEBT_AGES[age];
  return (
    <Touchable
      aria-label={`${label}, ${formatMoney(amount, currency)}`}
      style={[styles.age, !isSingleRow && styles.halfWidth]}
      onPress={() => navigation.navigate('Debtors', { age })}
    >
      <Row gap="xs">
        <Swatch color={color} />
        <Caption>{shortLabel}</Caption>
      </Row>
      <Text variant="label">{formatRoundedMoney(amount, currency)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  age: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
  },
  halfWidth: { minWidth: '50%' },
});
