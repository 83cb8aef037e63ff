import { HOME_KEY } from '../dashboards/home';
import { CONVERSATIONS_KEY } from './chat';
import { REPORT_AFFECTED_KEYS } from './deskReports';
import { DIRECTORY_KEY } from './directory';
import { BLOCK_AFFECTED_KEYS } from './memberBlocks';
import { THREADS_KEY } from './threadCache';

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
