import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import {
  useMoneyOverview,
  useMonthBreakdown,
} from '../../../api/dashboards/deskMoney';
import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { sizes } from '../../../theme/metrics';
import QueryFallback from '../../layout/QueryFallback';
import RefreshError from '../../layout/RefreshError';
import ScrollContent from '../../layout/ScrollContent';
import ShortcutGrid from '../../ui/ShortcutGrid';
import Skeleton from '../../ui/Skeleton';
import ChartPager from './ChartPager';
import MonthChart from './MonthChart';
import MonthFigures from './MonthFigures';
import OwedCard from './OwedCard';

const SHORTCUTS = [
  { title: 'Invoices', icon: FileText, routeName: 'DeskInvoices' },
  { title: 'Payment', icon: Banknote, routeName: 'RecordPayment' },
  { title: 'Bill month', icon: CalendarCheck, routeName: 'BillingRun' },
  { title: 'Export', icon: Share, routeName: 'Export' },
];

/** The shortcuts stay usable while the figures load or fail. */
export default function MoneyPage() {
  const currentMonth = useCurrentMonth();
  const [lastMonth, setLastMonth] = useState(null);
  const [selectedMonth, setSelectedMonth] = useState(null);
  const overviewQuery = useMoneyOverview(lastMonth ?? currentMonth);
  const overview = overviewQuery.data;
  const totals =
    overview?.months.find(({ month }) => month === selectedMonth) ??
    overview?.months.at(-1);
  const breakdownQuery = useMonthBreakdown(totals?.month ?? currentMonth);
  const refreshControl = useRefreshControl(() =>
    Promise.all([overviewQuery.refetch(), breakdownQuery.refetch()]),
  );
  return (
    <ScrollContent refreshControl={refreshControl}>
      {overview && <RefreshError query={overviewQuery} />}
      {overview ? (
        <OwedCard overview={overview} />
      ) : (
        <QueryFallback
          query={overviewQuery}
          skeleton={<Skeleton blockHeights={[sizes.owedCard]} />}
        />
      )}
      <ShortcutGrid shortcuts={SHORTCUTS} />
      {overview && (
        <MonthFigures totals={totals} breakdownQuery={breakdownQuery}>
          <MonthChart
            months={overview.months}
            selectedMonth={totals.month}
            onSelect={setSelectedMonth}
          />
          <ChartPager overview={overview} onChange={setLastMonth} />
        </MonthFigures>
      )}
    </ScrollContent>
  );
}
