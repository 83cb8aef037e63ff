import { BLOCK_AFFECTED_KEYS } from '../../api/blocks';
import { CONVERSATIONS_KEY } from '../../api/chat';
import { DIRECTORY_KEY } from '../../api/directory';
import { HOME_KEY } from '../../api/home';
import { REPORT_AFFECTED_KEYS } from '../../api/reports';
import { THREADS_KEY } from '../../api/threadCache';

export const COMMUNITY_EVENTS = {
  'block:changed': () => BLOCK_AFFECTED_KEYS,
  'conversation:changed': () => [
    CONVERSATIONS_KEY,
    THREADS_KEY,
    DIRECTORY_KEY,
    HOME_KEY,
  ],
  'member:changed': () => [DIRECTORY_KEY],
  'profile:changed': () => [DIRECTORY_KEY],
  'report:changed': () => REPORT_AFFECTED_KEYS,
};
