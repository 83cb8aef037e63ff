import { formatDateList, listTakenDates } from '../../lib/bookings';
import { formatCount } from '../../lib/text';
import Callout from '../ui/Callout';
import OverageCallout from './OverageCallout';

/** The taken dates and each month's overage in the preview of a weekly series. */
export default function SeriesWarnings({ preview }) {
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
