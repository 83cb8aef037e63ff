import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatQuantity, SERVICES } from './services';
import UsageBar from './UsageBar';

function describeUsage({
  serviceCode,
  included,
  used,
  remaining,
  overageQuantity,
}) {
  if (overageQuantity > 0)
    return `${formatQuantity(serviceCode, overageQuantity)} over`;
  if (included === 0) return `${formatQuantity(serviceCode, used)} used`;
  return `${remaining} of ${formatQuantity(serviceCode, included)} left`;
}

export default function TopServicesCard({ services, onPress }) {
  return (
    <Card onPress={onPress}>
      <Column gap="field">
        {services.map(service => {
          const isOver = service.overageQuantity > 0;
          return (
            <Column key={service.serviceCode} gap="sm">
              <Row justify="space-between" wrap>
                <Text variant="label">
                  {SERVICES[service.serviceCode].name}
                </Text>
                <Text
                  variant="caption"
                  color={isOver ? 'error' : 'textMuted'}
                  weight={isOver ? 'semibold' : 'regular'}
                >
                  {describeUsage(service)}
                </Text>
              </Row>
              <UsageBar service={service} />
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}
