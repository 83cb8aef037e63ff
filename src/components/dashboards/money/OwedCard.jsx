import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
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

export default function OwedCard({ overview: { owed, owedByAge } }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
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
              <Touchable
                key={age}
                style={styles.age}
                onPress={() => navigation.navigate('Debtors', { age })}
              >
                <Row gap="xs">
                  <Swatch color={DEBT_AGES[age].color} />
                  <Caption>{DEBT_AGES[age].label}</Caption>
                </Row>
                <Text variant="label">{formatMoney(amount, currency)}</Text>
              </Touchable>
            ))}
          </View>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  age: {
    minWidth: '50%',
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
  },
});
