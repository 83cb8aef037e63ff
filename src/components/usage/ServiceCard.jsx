import { useCenter } from '../../api/home';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatQuantity, SERVICES } from './services';
import UsageBar from './UsageBar';

const FIGURE_NAMES = ['used', 'remaining', 'included'];

export default function ServiceCard({ service }) {
  const { currency } = useCenter();
  const { name, icon } = SERVICES[service.serviceCode];
  const isCharged = isPositiveAmount(service.overageAmount);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={isCharged ? 'error' : 'primary'} />
        <Column fill>
          <Text variant="rowTitle">{name}</Text>
          {isCharged && (
            <Text variant="caption" weight="semibold" color="error">
              {formatMoney(service.overageAmount, currency)} · Charged on next
              invoice
            </Text>
          )}
        </Column>
      </Row>
      <UsageBar service={service} />
      <Row justify="space-between" wrap>
        {FIGURE_NAMES.map(figureName => (
          <Text key={figureName} variant="caption" color="textMuted">
            <Text variant="caption" weight="bold">
              {formatQuantity(service.serviceCode, service[figureName])}
            </Text>{' '}
            {figureName}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
