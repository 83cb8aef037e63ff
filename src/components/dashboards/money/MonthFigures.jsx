import { formatMonthName } from '../../../lib/dates';
import QueryFallback from '../../layout/QueryFallback';
import RefreshError from '../../layout/RefreshError';
import Card from '../../ui/Card';
import Divider from '../../ui/Divider';
import Footnote from '../../ui/Footnote';
import SectionLabel from '../../ui/SectionLabel';
import FigureRows from './FigureRows';
import MonthHeadline from './MonthHeadline';
import RoomUseSection from './RoomUseSection';

/** The figures of one month. `children` are the chart and its pager. */
export default function MonthFigures({ totals, breakdownQuery, children }) {
  const { month } = totals;
  const breakdown = breakdownQuery.data;
  const billedFigures = breakdown?.billedFigures ?? [];
  // The headline has the collected amount.
  const otherFigures =
    breakdown?.moneyFigures.filter(({ figure }) => figure !== 'collected') ??
    [];
  return (
    <>
      <Card padded={false}>
        <MonthHeadline totals={totals} />
        {children}
        {billedFigures.length > 0 && (
          <>
            <Divider inset />
            <FigureRows
              figures={billedFigures}
              month={month}
              routeName="BilledEntries"
            />
          </>
        )}
      </Card>
      {breakdown && billedFigures.length === 0 && (
        <Footnote>Nothing billed in {formatMonthName(month)}</Footnote>
      )}
      {otherFigures.length > 0 && (
        <>
          <SectionLabel title={`Also in ${formatMonthName(month)}`} />
          <Card padded={false}>
            <FigureRows
              figures={otherFigures}
              month={month}
              routeName="MoneyEntries"
            />
          </Card>
        </>
      )}
      {breakdown ? (
        <>
          <RefreshError query={breakdownQuery} />
          <RoomUseSection roomUse={breakdown.roomUse} month={month} />
        </>
      ) : (
        <QueryFallback query={breakdownQuery} />
      )}
    </>
  );
}
