import { useCenter } from '../api/dashboards/home';
import { getDatePart, getMonthPart, getWallClockTime } from '../lib/dates';
import { useClockStore, useNow } from '../stores/clockStore';

const MS_PER_HOUR = 3_600_000;

/** Returns the center's wall-clock time, as `YYYY-MM-DDTHH:mm`. */
export function useCenterTime() {
  const { utcOffsetMinutes } = useCenter();
  return useClockStore(({ now }) => getWallClockTime(now, utcOffsetMinutes));
}

/** Returns the center's date, and re-renders only when it changes. */
export function useToday() {
  const { utcOffsetMinutes } = useCenter();
  return useClockStore(({ now }) =>
    getDatePart(getWallClockTime(now, utcOffsetMinutes)),
  );
}

/** Returns the values of a DateField and a TimeField. */
export function useNextFullHour() {
  const { utcOffsetMinutes } = useCenter();
  const wallClockTime = getWallClockTime(
    useNow() + MS_PER_HOUR,
    utcOffsetMinutes,
  );
  const [date, hour] = wallClockTime.split(/[T:]/);
  return { date, time: `${hour}:00` };
}

export function useCurrentMonth() {
  return getMonthPart(useToday());
}
