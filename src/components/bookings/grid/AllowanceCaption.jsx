import { useSelectionPreview } from '../../../api/bookings/bookings';
import { useUsage } from '../../../api/usage/usage';
import { formatMonthName, getMonthPart } from '../../../lib/dates';
import Caption from '../../ui/Caption';

/** The room hours that `roomRange` uses, against the signed-in member's allowance for its month. */
export default function AllowanceCaption({ roomRange, movedBookingId }) {
  const month = getMonthPart(roomRange.start);
  const usage = useUsage(month).data;
  const preview = useSelectionPreview(roomRange, movedBookingId).data;
  if (!usage?.planName) return null;
  const roomHours = usage.services.find(
    service => service.serviceCode === 'room_hours',
  );
  const remainingText = `${roomHours.remaining} h left in ${formatMonthName(month)}`;
  if (!preview) return <Caption>{remainingText}</Caption>;
  const usageText = `Uses ${preview.hours} h`;
  if (preview.overageHours > 0)
    return (
      <Caption color="warning" weight="semibold">
        {`${usageText} · ${preview.overageHours} h over allowance`}
      </Caption>
    );
  // The remaining hours already exclude those of the moved booking.
  return (
    <Caption>
      {movedBookingId
        ? `${usageText} · no added charge`
        : `${usageText} of ${remainingText}`}
    </Caption>
  );
}
