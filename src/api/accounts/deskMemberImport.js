/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { ImportPreview, ImportSummary } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import { buildUploadRequest } from '../client/files';
import { BULK_REQUEST_TIMEOUT_MS } from '../client/httpClient';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

/**
 * `options` is `{ groupByCompany, startMonth }`. While `isFrozen`, a loaded preview is not refetched.
 * @returns {Query<ImportPreview>}
 */
export function useImportPreview(file, options, { isFrozen }) {
  return useApiQuery({
    queryKey: ['member-import', file.uri, options],
    request: {
      ...buildUploadRequest('POST', '/desk/members/import/preview', file),
      params: options,
    },
    enabled: query => !(isFrozen && query.state.data),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<ImportSummary, object>} */
export function useImportMembers(options) {
  return useApiMutation('member:changed', file => ({
    ...buildUploadRequest('POST', '/desk/members/import', file),
    params: options,
    timeoutMs: BULK_REQUEST_TIMEOUT_MS,
  }));
}
