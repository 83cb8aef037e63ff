import { useRefreshControl } from '../../hooks/useRefreshControl';
import QueryFallback from './QueryFallback';
import RefreshError from './RefreshError';
import ScrollContent from './ScrollContent';

/** True offline, where the previous search's data would stay as if it were the result. */
export function isPlaceholderPaused({ isPlaceholderData, isPaused }) {
  return isPlaceholderData && isPaused;
}

/** A scrolling area with every state of one query. `children` is a function of the query's data. */
export default function QueryContent({
  query,
  skeleton,
  children,
  ...scrollProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const hasContent = query.data !== undefined && !isPlaceholderPaused(query);
  return (
    <ScrollContent refreshControl={refreshControl} {...scrollProps}>
      {hasContent && <RefreshError query={query} />}
      {hasContent ? (
        children(query.data)
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollContent>
  );
}
