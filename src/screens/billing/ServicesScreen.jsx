import { useUsage } from '../../api/usage';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Column from '../../components/ui/Column';
import Footnote from '../../components/ui/Footnote';
import Text from '../../components/ui/Text';
import ServiceCard from '../../components/usage/ServiceCard';
import { useToday } from '../../hooks/useCenterTime';
import { formatDate, formatPeriodDates, getMonthPart } from '../../lib/dates';

export default function ServicesScreen() {
  const usageQuery = useUsage(getMonthPart(useToday()));
  return (
    <Screen>
      <QueryContent query={usageQuery}>
        {usage => (
          <>
            <Column align="center">
              <Text variant="rowTitle">
                {formatPeriodDates(usage)}, {formatDate(usage.month, 'yyyy')}
              </Text>
              <Footnote>
                {usage.planName ? `${usage.planName} plan` : 'No plan'}
              </Footnote>
            </Column>
            {usage.services.map(service => (
              <ServiceCard key={service.serviceCode} service={service} />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
