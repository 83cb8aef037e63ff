import { useQueryClient } from '@tanstack/react-query';
import { useEndSession } from './auth';
import { buildUploadRequest } from './files';
import { updateCachedHome } from './home';
import { useApiMutation } from './requestHooks';

/** @import { Mutation } from './requestHooks' */
/** @import { ProfileResponse, ProfileUpdate } from './schema' */

function useProfileMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest,
    onSuccess: member => updateCachedHome(queryClient, { member }),
  });
}

/** @returns {Mutation<ProfileResponse, ProfileUpdate>} */
export function useUpdateProfile() {
  return useProfileMutation(data => ({ method: 'PATCH', url: '/me', data }));
}

/**
 * Takes a picked photo, or null to remove the current one.
 * @returns {Mutation<ProfileResponse, object | null>}
 */
export function useSetProfilePhoto() {
  return useProfileMutation(photo =>
    photo
      ? buildUploadRequest('PUT', '/me/photo', photo)
      : { method: 'DELETE', url: '/me/photo' },
  );
}

/** @returns {Mutation<void, void>} */
export function useDeleteAccount() {
  return useApiMutation({
    buildRequest: () => ({ method: 'DELETE', url: '/me' }),
    onSuccess: useEndSession(),
  });
}
