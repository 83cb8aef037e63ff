import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useCenter } from '../../api/dashboards/home';
import { useUsage } from '../../api/usage/usage';
import { useCurrentMonth } from '../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export default function ServicesLinkCard() {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const overageAmount = useUsage(useCurrentMonth()).data?.overageAmount;
  return (
    <RowGroup>
      <ListRow
        icon={Gauge}
        title="Services this month"
        subtitle={
          isPositiveAmount(overageAmount)
            ? `${formatMoney(overageAmount, currency)} extra so far`
            : "See what you've used"
        }
        onPress={() => navigation.navigate('Services')}
      />
    </RowGroup>
  );
}
