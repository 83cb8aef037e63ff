import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { isPositiveAmount } from '../../lib/money';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OverageCaption from './OverageCaption';
import { SERVICES, formatQuantity } from './services';
import UsageBar from './UsageBar';
import UsageShares from './UsageShares';

const FIGURE_NAMES = ['used', 'remaining', 'included'];

export default function ServiceCard({ usage, serviceCode, onPress }) {
  const service = usage.services.find(item => item.serviceCode === serviceCode);
  const { name, icon } = SERVICES[serviceCode];
  const isCharged = isPositiveAmount(service.overageAmount);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} tone={isCharged ? 'error' : 'primary'} />
        <Column fill>
          <Text variant="rowTitle">{name}</Text>
          <OverageCaption service={service} usage={usage} />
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
      <UsageShares usage={usage} service={service} />
    </Card>
  );
}
