import { useCurrentMonth } from '../../hooks/useCenterTime';
import { shiftMonth } from '../../lib/dates';
import { sizes } from '../../theme/metrics';
import QueryContent from '../layout/QueryContent';
import Screen from '../layout/Screen';
import Footnote from '../ui/Footnote';
import MonthStepper from '../ui/MonthStepper';
import Skeleton from '../ui/Skeleton';
import NextInvoiceCard from './NextInvoiceCard';
import ServiceCard from './ServiceCard';
import { SERVICES } from './services';

// Bookings already count in these months.
const LATER_MONTH_COUNT = 2;
const SKELETON_HEIGHTS = Object.keys(SERVICES).map(() => sizes.multilineInput);

function describePool({ company, memberCount, month, planName }, currentMonth) {
  if (!planName) return 'No plan · not charged';
  // `memberCount` is today's.
  return memberCount > 1 && month === currentMonth
    ? `Shared by ${memberCount} people at ${company.name}`
    : `${planName} plan`;
}

/**
 * A screen with one company's services in `month`, and its next invoice if there is a `chargesQuery`.
 * `onOpenUsage` receives `{ month, serviceCode }`.
 */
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
          caption={
            usageQuery.data && describePool(usageQuery.data, currentMonth)
          }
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
            {usage.planName && (
              <Footnote>Prices of extras are before tax.</Footnote>
            )}
            {chargesQuery && month === currentMonth && (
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
