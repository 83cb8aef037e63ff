/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { ImportPreview, ImportSummary } from '../schema' */
import { buildUploadRequest } from '../client/files';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { DESK_MEMBERS_KEY } from './deskMembers';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

/**
 * The data also has `items`: the errors if there are any, and otherwise the rows.
 * @returns {Query<ImportPreview>}
 */
export function useImportPreview(file) {
  return useApiQuery({
    queryKey: ['member-import', file.uri],
    request: buildUploadRequest('POST', '/desk/members/import/preview', file),
    select: addListItems,
    ...TRANSIENT_QUERY,
  });
}

function addListItems(preview) {
  const items = preview.errorCount > 0 ? preview.errors : preview.rows;
  return {
    ...preview,
    items: items.map((item, index) => ({ ...item, id: String(index) })),
  };
}

/** @returns {Mutation<ImportSummary, object>} */
export function useImportMembers() {
  return useApiMutation({
    buildRequest: file =>
      buildUploadRequest('POST', '/desk/members/import', file),
    invalidatedKeys: [DESK_MEMBERS_KEY],
  });
}
