import { useState } from 'react';
import { useStatement } from '../api/billing/invoices';
import { useBookings } from '../api/bookings/bookings';
import { useAvailability, useRooms } from '../api/bookings/rooms';
import { QueryOptionsContext } from '../api/client/requestHooks';
import { useDirectory } from '../api/community/directory';
import { useMailNotices } from '../api/inbox/mailNotices';
import { usePhoneMessages } from '../api/inbox/phoneMessages';
import { useToday } from '../hooks/useCenterTime';
import { useTimeout } from '../hooks/useTimeout';

// Leaves the launch to the first screen's own request.
const PREFETCH_DELAY_MS = 5000;
const MAX_LIST_AGE_MS = 60 * 60 * 1000;

function isExpired(query) {
  return Date.now() - query.state.dataUpdatedAt > MAX_LIST_AGE_MS;
}

// A missing list is always fetched, and an invalidation still refetches a recent one.
const REFETCH_OPTIONS = {
  refetchOnMount: isExpired,
  refetchOnWindowFocus: isExpired,
  refetchOnReconnect: isExpired,
};

/** Keeps the main lists cached, so that they are there offline even if their tabs were never opened. */
export default function OfflinePrefetcher() {
  const [isDue, setIsDue] = useState(false);
  useTimeout(!isDue, PREFETCH_DELAY_MS, () => setIsDue(true));
  return (
    <QueryOptionsContext value={REFETCH_OPTIONS}>
      {isDue && <MainListObserver />}
    </QueryOptionsContext>
  );
}

function MainListObserver() {
  useStatement();
  useBookings('upcoming');
  useRooms();
  useAvailability(useToday());
  usePhoneMessages();
  useMailNotices();
  useDirectory('');
  return null;
}
