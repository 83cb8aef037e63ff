import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCenter } from '../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OverageStatus from './OverageStatus';
import { SERVICES, formatQuantity } from './services';
import UsageBar from './UsageBar';
import UsageShares from './UsageShares';

const FIGURE_NAMES = ['used', 'remaining', 'included'];

function describeOveragePrice(
  { serviceCode, included, remaining, unitPrice },
  currency,
) {
  if (!isPositiveAmount(unitPrice)) return 'No charge for extras';
  const price = `${formatMoney(unitPrice, currency)} ${serviceCode === 'room_hours' ? 'an hour' : 'each'}`;
  if (included === 0) return price;
  return remaining > 0 ? `Then ${price}` : `Now ${price}`;
}

export default function ServiceCard({ usage, serviceCode, onPress }) {
  const { currency } = useCenter();
  const service = usage.services.find(item => item.serviceCode === serviceCode);
  const { name, icon } = SERVICES[serviceCode];
  const isCharged = isPositiveAmount(service.overageAmount);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} tone={isCharged ? 'error' : 'primary'} />
        <Column fill>
          <Text variant="rowTitle">{name}</Text>
          {usage.planName && (
            <Caption>{describeOveragePrice(service, currency)}</Caption>
          )}
          <OverageStatus service={service} month={usage.month} />
        </Column>
        {onPress && <Icon icon={ChevronRight} />}
      </Row>
      <UsageBar service={service} />
      <Row justify="space-between" wrap>
        {FIGURE_NAMES.map(figureName => (
          <Text key={figureName} variant="caption" color="textMuted">
            <Text variant="caption" weight="bold">
              {formatQuantity(serviceCode, service[figureName])}
            </Text>{' '}
            {figureName}
          </Text>
        ))}
      </Row>
      <UsageShares usage={usage} serviceCode={serviceCode} />
    </Card>
  );
}
