import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDeviceServices } from '../../contexts/deviceServices';
import { HOME_KEY } from '../dashboards/queryKeys';
import { buildFileSource } from './httpClient';
import { invalidateKeys } from './requestHooks';

/** Builds the request that uploads a picked photo or document as the multipart field `file`. */
export function buildUploadRequest(method, url, file) {
  const data = new FormData();
  data.append('file', file);
  return {
    method,
    url,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
  };
}

/** Downloads an authenticated path and opens the share sheet. */
export function useShareFile() {
  const { fileSharing } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ path, params, fileName, mimeType }) =>
      fileSharing.shareRemoteFile({
        ...buildFileSource(path, params),
        fileName,
        mimeType,
      }),
    // A native download reports no status code. An API request detects an expired session or an outage.
    onError: () => invalidateKeys(queryClient, [HOME_KEY]),
  });
}
