import { formatDateList, listTakenDates } from '../../lib/bookings';
import { formatCount } from '../../lib/text';
import RefreshError from '../layout/RefreshError';
import Callout from '../ui/Callout';
import { OverageCallout } from './AllowanceWarning';

/** The taken dates and each month's overage from `query`, the preview of a weekly series. */
export default function SeriesWarnings({ query }) {
  const preview = query.data;
  if (!preview)
    return <RefreshError query={query} title="We couldn't check these dates" />;
  const takenDates = listTakenDates(preview);
  return (
    <>
      {takenDates.length > 0 && (
        <Callout
          tone="info"
          title={`Already taken: ${formatDateList(takenDates)}`}
          message={`${formatCount(takenDates.length, 'week')} will be skipped.`}
        />
      )}
      {preview.months.map(overage => (
        <OverageCallout key={overage.month} overage={overage} />
      ))}
    </>
  );
}
