import { useCurrentMonth } from '../../hooks/useCenterTime';
import { shiftMonth } from '../../lib/dates';
import { sizes } from '../../theme/metrics';
import QueryContent from '../layout/QueryContent';
import Screen from '../layout/Screen';
import MonthStepper from '../ui/MonthStepper';
import Skeleton from '../ui/Skeleton';
import NextInvoiceCard from './NextInvoiceCard';
import ServiceCard from './ServiceCard';
import { SERVICES } from './services';

// Bookings already count in these months.
const LATER_MONTH_COUNT = 2;
const SKELETON_HEIGHTS = Object.keys(SERVICES).map(() => sizes.multilineInput);

function describePlan({ planName }) {
  return planName ? `${planName} plan` : 'No plan · not charged';
}

/** A screen with one member's services in `month`. `onOpenUsage` receives `{ month, serviceCode }`. */
export default function MonthlyUsage({
  month,
  usageQuery,
  chargesQuery,
  footer,
  onMonthChange,
  onOpenUsage,
}) {
  const currentMonth = useCurrentMonth();
  return (
    <Screen
      header={
        <MonthStepper
          month={month}
          maxMonth={shiftMonth(currentMonth, LATER_MONTH_COUNT)}
          caption={usageQuery.data && describePlan(usageQuery.data)}
          onChange={onMonthChange}
        />
      }
      footer={footer}
    >
      <QueryContent
        query={usageQuery}
        skeleton={<Skeleton blockHeights={SKELETON_HEIGHTS} />}
      >
        {usage => (
          <>
            {usage.services.map(({ serviceCode }) => (
              <ServiceCard
                key={serviceCode}
                usage={usage}
                serviceCode={serviceCode}
                onPress={() => onOpenUsage({ month, serviceCode })}
              />
            ))}
            {month === currentMonth && (
              <NextInvoiceCard
                chargesQuery={chargesQuery}
                onOpenUsage={onOpenUsage}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
