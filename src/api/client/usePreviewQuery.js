import { TRANSIENT_QUERY, useApiQuery } from './requestHooks';

/**
 * Posts `data` to the route that previews a write. `write` is that write's form or useWrite result. While
 * its outcome is unknown the preview is not refetched, because it would count the write a second time.
 */
export function usePreviewQuery(
  queryKey,
  url,
  data,
  { enabled = true, write } = {},
) {
  const isUnconfirmed = write?.isPending || write?.error?.isOutcomeUnknown;
  return useApiQuery({
    queryKey: [...queryKey, url, data],
    request: { method: 'POST', url, data },
    enabled: query => enabled && !(isUnconfirmed && query.state.data),
    ...TRANSIENT_QUERY,
  });
}
