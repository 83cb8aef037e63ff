import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { eraseDeskData } from '../api/client/cacheCleanup';
import { HOME_KEY } from '../api/dashboards/queryKeys';
import { useDeviceServices } from '../contexts/deviceServices';
import { showSuccessToast } from '../hooks/toasts';

/**
 * Erases the Desk's data when the member's role or permissions differ from the cached ones, which
 * can predate this launch. It listens to the cache, so no screen renders the new rights with old data.
 */
export function useRightsListener() {
  const queryClient = useQueryClient();
  const { fileSharing } = useDeviceServices();

  useEffect(() => {
    let rights = readCachedRights(queryClient);
    return queryClient.getQueryCache().subscribe(() => {
      const previousRights = rights;
      rights = readCachedRights(queryClient);
      if (!previousRights || !rights || previousRights === rights) return;
      eraseDeskData(queryClient, fileSharing);
      showSuccessToast('Your staff rights have changed');
    });
  }, [fileSharing, queryClient]);
}

function readCachedRights(queryClient) {
  const member = queryClient.getQueryData(HOME_KEY)?.member;
  return member && [member.role, ...member.permissions].join();
}
