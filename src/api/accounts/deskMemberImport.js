/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { ImportPreview, ImportSummary } from '../schema' */
import { buildUploadRequest } from '../client/files';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

/** @returns {Query<ImportPreview>} */
export function useImportPreview(file) {
  return useApiQuery({
    queryKey: ['member-import', file.uri],
    request: buildUploadRequest('POST', '/desk/members/import/preview', file),
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<ImportSummary, object>} */
export function useImportMembers() {
  return useApiMutation('member:changed', file =>
    buildUploadRequest('POST', '/desk/members/import', file),
  );
}
