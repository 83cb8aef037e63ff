import { useCenter } from '../api/dashboards/home';
import { getDatePart, getMonthPart, getWallClockTime } from '../lib/dates';
import { useClockStore } from '../stores/clockStore';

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

export function useCurrentMonth() {
  return getMonthPart(useToday());
}
