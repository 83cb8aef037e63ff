export const BLOCKED_MEMBERS_KEY = ['blocked-members'];
export const CONVERSATIONS_KEY = ['conversations'];
export const DIRECTORY_KEY = ['directory'];
// Apart from the directory, because a chat's partner need not be listed.
export const PROFILES_KEY = ['profiles'];
export const REPORTS_KEY = ['reports'];
export const THREADS_KEY = ['threads'];

export const COMMUNITY_KEYS_BY_EVENT = {
  'block:changed': [BLOCKED_MEMBERS_KEY, DIRECTORY_KEY, PROFILES_KEY],
  'conversation:changed': [
    CONVERSATIONS_KEY,
    THREADS_KEY,
    DIRECTORY_KEY,
    PROFILES_KEY,
  ],
  'directory:changed': [DIRECTORY_KEY, PROFILES_KEY],
  'member:changed': [DIRECTORY_KEY, PROFILES_KEY],
  'profile:changed': [DIRECTORY_KEY, PROFILES_KEY],
  'report:changed': [REPORTS_KEY],
};
