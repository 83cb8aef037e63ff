import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../../src/device/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const EVENT = {
  title: 'Planning',
  location: 'Boardroom, Harbor Point',
  start: '2027-02-18T12:00:00-05:00',
  end: '2027-02-18T13:00:00-05:00',
};

function stubPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('passes the times as instants', async () => {
  await calendar.openEventDialog(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Planning',
    location: 'Boardroom, Harbor Point',
    startDate: new Date('2027-02-18T17:00:00Z'),
    endDate: new Date('2027-02-18T18:00:00Z'),
  });
});

it.each([
  ['ios', '16.7', 1],
  ['ios', '17.0', 0],
  ['android', 36, 0],
])(
  'on %s %s, requests permission %i times',
  async (os, version, expectedCallCount) => {
    stubPlatform(os, version);

    await calendar.openEventDialog(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  },
);

it('rejects without opening the dialog when permission is denied', async () => {
  stubPlatform('ios', '16.7');
  requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(calendar.openEventDialog(EVENT)).rejects.toMatchObject({
    code: 'calendar_denied',
  });
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});

it('rejects when the device has no calendar app', async () => {
  createEventInCalendarAsync.mockRejectedValueOnce(
    new Error('No Activity found to handle Intent'),
  );

  await expect(calendar.openEventDialog(EVENT)).rejects.toMatchObject({
    code: 'calendar_unavailable',
  });
});
