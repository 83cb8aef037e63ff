import { useAvailability } from '../../api/bookings/rooms';
import { useToday } from '../../hooks/useCenterTime';

/** Reads today's availability, so that the result stays defined while another day loads. */
export function useLastBookableDate() {
  return useAvailability(useToday()).data?.lastBookableDate;
}
