import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { SERVICES } from './services';
import UsageBar from './UsageBar';

function describeUsage({ included, used }) {
  return included === 0 ? `${used} used` : `${used} of ${included} used`;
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
