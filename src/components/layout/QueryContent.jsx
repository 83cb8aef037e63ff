import { useRefreshControl } from '../../hooks/useRefreshControl';
import QueryFallback from './QueryFallback';
import RefreshError from './RefreshError';
import ScrollContent from './ScrollContent';

/** A scrolling area with every state of one query. `children` is a function of the query's data. */
export default function QueryContent({
  query,
  skeleton,
  children,
  ...scrollProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const hasContent = query.data !== undefined;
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
