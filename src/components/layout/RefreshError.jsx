import { isRefused } from '../../api/client/httpClient';
import { useIsOnline } from '../../stores/connectivityStore';
import Button from '../ui/Button';
import ErrorCallout from '../ui/ErrorCallout';
import { useReportDataAge } from './dataAge';

/** Reports a failed query beside content that stays on screen. Offline, it reports the content's age to the banner. */
export default function RefreshError({
  query,
  title = "We couldn't refresh this",
}) {
  const isOnline = useIsOnline();
  useReportDataAge(query);
  // A refusal states its own reason, and a retry would be refused too.
  if (query.error && isRefused(query.error))
    return <ErrorCallout error={query.error} />;
  return (
    <ErrorCallout error={isOnline && query.error} title={title}>
      <Button
        title="Retry"
        variant="outline"
        compact
        loading={query.isError && query.isFetching}
        onPress={
          query.isFetchNextPageError ? query.fetchNextPage : query.refetch
        }
      />
    </ErrorCallout>
  );
}
