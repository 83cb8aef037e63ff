import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUsage } from '../../api/usage/usage';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import MonthStepper from '../../components/ui/MonthStepper';
import Skeleton from '../../components/ui/Skeleton';
import NextInvoiceCard from '../../components/usage/NextInvoiceCard';
import ServiceCard from '../../components/usage/ServiceCard';
import { SERVICES } from '../../components/usage/services';
import { useToday } from '../../hooks/useCenterTime';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { getMonthPart } from '../../lib/dates';
import { shiftMonth } from '../../lib/months';
import { sizes } from '../../theme/metrics';

// Bookings already count in these months.
const FUTURE_MONTH_COUNT = 2;
const SKELETON_HEIGHTS = Object.keys(SERVICES).map(() => sizes.multilineInput);

function describePlan({ planName }) {
  return planName ? `${planName} plan` : 'No plan · not charged';
}

/** With a `member` parameter, this is the staff's view of that member. */
export default function ServicesScreen({ navigation, route }) {
  const member = route.params?.member;
  const currentMonth = getMonthPart(useToday());
  const [month, setMonth] = useState(currentMonth);
  const usageQuery = useUsage(month, member);
  useScreenTitle(member?.name);

  return (
    <Screen
      header={
        <MonthStepper
          month={month}
          maxMonth={shiftMonth(currentMonth, FUTURE_MONTH_COUNT)}
          caption={usageQuery.data && describePlan(usageQuery.data)}
          onChange={setMonth}
        />
      }
      footer={
        member && (
          <Button
            title="Record usage"
            icon={Plus}
            requiresConnection
            onPress={() => navigation.navigate('RecordUsage', { member })}
          />
        )
      }
    >
      <QueryContent
        query={usageQuery}
        skeleton={<Skeleton blockHeights={SKELETON_HEIGHTS} />}
      >
        {usage => (
          <>
            {usage.services.map(service => (
              <ServiceCard
                key={service.serviceCode}
                service={service}
                month={month}
                onPress={() =>
                  navigation.navigate('UsageEntries', {
                    serviceCode: service.serviceCode,
                    month,
                    member,
                  })
                }
              />
            ))}
            {month === currentMonth && <NextInvoiceCard member={member} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
