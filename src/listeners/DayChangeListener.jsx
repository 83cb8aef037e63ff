import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { ALL_QUERIES_KEY, invalidateKeys } from '../api/client/requestHooks';
import { useCenter } from '../api/dashboards/home';
import { getDatePart, getWallClockTime } from '../lib/dates';
import { useClockStore } from '../stores/clockStore';

// How far the phone's clock may be ahead of the server's.
const CLOCK_SKEW_MS = 30_000;

/** Refetches every query after the center's midnight, which no change event announces. */
export default function DayChangeListener() {
  const queryClient = useQueryClient();
  const { utcOffsetMinutes } = useCenter();
  const serverDate = useClockStore(({ now }) =>
    getDatePart(getWallClockTime(now - CLOCK_SKEW_MS, utcOffsetMinutes)),
  );
  const fetchedDateRef = useRef(serverDate);

  useEffect(() => {
    if (fetchedDateRef.current === serverDate) return;
    fetchedDateRef.current = serverDate;
    invalidateKeys(queryClient, [ALL_QUERIES_KEY]);
  }, [queryClient, serverDate]);

  return null;
}
