// Only the legacy API opens the event dialog without access to a calendar.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const LAST_IOS_VERSION_WITH_PROMPT = 16;

export const calendar = {
  /**
   * Opens the phone's dialog for a new event. `start` and `end` are ISO 8601 instants. Rejects with
   * the code 'calendar_denied' or 'calendar_unavailable'. Android does not report whether it was saved.
   */
  async openEventDialog({ title, location, start, end }) {
    if (!(await requestAccess()))
      throw Object.assign(new Error('Calendar permission was denied'), {
        code: 'calendar_denied',
      });
    try {
      await createEventInCalendarAsync({
        title,
        location,
        // Android parses only UTC with milliseconds, which is how the library formats a Date.
        startDate: new Date(start),
        endDate: new Date(end),
      });
    } catch (cause) {
      throw Object.assign(
        new Error('The event dialog did not open', { cause }),
        { code: 'calendar_unavailable' },
      );
    }
  },
};

async function requestAccess() {
  const needsPermission =
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) <= LAST_IOS_VERSION_WITH_PROMPT;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}
