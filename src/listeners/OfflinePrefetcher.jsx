import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { STATEMENT_QUERY } from '../api/billing/invoices';
import { buildBookingsQuery } from '../api/bookings/bookings';
import { ROOMS_QUERY, buildAvailabilityQuery } from '../api/bookings/rooms';
import {
  buildPagedQueryOptions,
  buildQueryOptions,
} from '../api/client/requestHooks';
import { buildDirectoryQuery } from '../api/community/directory';
import { useHome } from '../api/dashboards/home';
import { MAIL_NOTICES_QUERY } from '../api/inbox/mailNotices';
import { PHONE_MESSAGES_QUERY } from '../api/inbox/phoneMessages';
import { useToday } from '../hooks/useCenterTime';

const PAGED_QUERIES = [
  STATEMENT_QUERY,
  PHONE_MESSAGES_QUERY,
  MAIL_NOTICES_QUERY,
  buildBookingsQuery('upcoming'),
  buildDirectoryQuery(''),
];
// A change event or a reconnection invalidates a list, so its age alone is no reason to refetch it.
const staleTime = Infinity;

/** Keeps the main lists cached, so that they are there offline even if their tabs were never opened. */
export default function OfflinePrefetcher() {
  const queryClient = useQueryClient();
  const today = useToday();
  // Whatever invalidates one of the lists also refetches Home.
  const homeUpdatedAt = useHome().dataUpdatedAt;

  useEffect(() => {
    for (const query of [ROOMS_QUERY, buildAvailabilityQuery(today)])
      queryClient.prefetchQuery(buildQueryOptions({ ...query, staleTime }));
    for (const query of PAGED_QUERIES)
      queryClient.prefetchInfiniteQuery(
        buildPagedQueryOptions({ ...query, staleTime }),
      );
  }, [homeUpdatedAt, queryClient, today]);

  return null;
}
