import { STATEMENT_QUERY } from '../api/billing/invoices';
import { buildBookingsQuery } from '../api/bookings/bookings';
import { ROOMS_QUERY, buildAvailabilityQuery } from '../api/bookings/rooms';
import { useApiQuery, usePagedQuery } from '../api/client/requestHooks';
import { buildDirectoryQuery } from '../api/community/directory';
import { MAIL_NOTICES_QUERY } from '../api/inbox/mailNotices';
import { PHONE_MESSAGES_QUERY } from '../api/inbox/phoneMessages';
import { useToday } from '../hooks/useCenterTime';

// SocketListener refetches at start-up.
const OPTIONS = { refetchOnMount: false, notifyOnChangeProps: [] };

/** Observes the main lists, so that they are current offline even if their tabs were never opened. */
export default function OfflinePrefetcher() {
  useApiQuery({ ...ROOMS_QUERY, ...OPTIONS });
  useApiQuery({ ...buildAvailabilityQuery(useToday()), ...OPTIONS });
  usePagedQuery({ ...STATEMENT_QUERY, ...OPTIONS });
  usePagedQuery({ ...PHONE_MESSAGES_QUERY, ...OPTIONS });
  usePagedQuery({ ...MAIL_NOTICES_QUERY, ...OPTIONS });
  usePagedQuery({ ...buildBookingsQuery('upcoming'), ...OPTIONS });
  usePagedQuery({ ...buildDirectoryQuery(''), ...OPTIONS });
  return null;
}
