/** @import { Mutation } from '../client/requestHooks' */
/** @import { ProfileResponse, ProfileUpdate } from '../schema' */
import { useQueryClient } from '@tanstack/react-query';
import { endSession } from '../../stores/sessionStore';
import { buildUploadRequest } from '../client/files';
import { useApiMutation } from '../client/requestHooks';
import { updateCachedHome } from '../dashboards/home';

function useProfileMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useApiMutation('profile:changed', buildRequest, {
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

/** @returns {Mutation<ProfileResponse, void>} */
export function useAcceptCommunityRules() {
  return useProfileMutation(() => ({
    method: 'PUT',
    url: '/me/community-rules-acceptance',
  }));
}

/** @returns {Mutation<void, void>} */
export function useDeleteAccount() {
  return useApiMutation(null, () => ({ method: 'DELETE', url: '/me' }), {
    onSuccess: endSession,
  });
}
