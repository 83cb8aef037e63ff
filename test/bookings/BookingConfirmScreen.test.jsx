import { screen, waitFor } from '@testing-library/react-native';
import { listOutdatedKeys } from '../../src/api/changeEvents';
import { invalidateKeys } from '../../src/api/client/requestHooks';
import BookingConfirmScreen from '../../src/screens/bookings/BookingConfirmScreen';
import {
  buildBookingPreview,
  buildRange,
  buildSeriesPreview,
} from '../factories/bookings';
import { buildPage } from '../factories/page';
import {
  mockDelayedResponse,
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../support/mockApi';
import { mockRoom } from '../support/mockRecords';
import { renderLoadedScreen, setOffline } from '../support/renderScreen';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const params = { roomId: 'room-1', range: buildRange('10:00', '12:00') };

beforeEach(() => {
  mockRoom();
  mockResponse('POST /bookings/preview', buildBookingPreview());
});

it('warns when the booking exceeds the allowance', async () => {
  mockResponse(
    'POST /bookings/preview',
    buildBookingPreview({ overageHours: 0.5, overageAmount: '10.00' }),
  );

  await renderLoadedScreen(BookingConfirmScreen, { params });

  expect(
    await screen.findByText('0.5 h over your February allowance'),
  ).toBeOnTheScreen();
});

it('returns to the grid with the title when the slot was taken', async () => {
  mockError('POST /bookings', 409, 'booking_conflict');
  const { navigations } = await renderLoadedScreen(BookingConfirmScreen, {
    params,
  });
  fillFields({ Title: 'Review' });

  await pressButton('Reserve');

  expect(await screen.findByText('That slot was just taken')).toBeOnTheScreen();
  expect(navigations).toEqual([
    { name: 'RoomDay', params: { title: 'Review' } },
  ]);
});

it('ignores a second tap while reserving', async () => {
  const requests = mockPendingResponse('POST /bookings');
  await renderLoadedScreen(BookingConfirmScreen, { params });

  await pressButton('Reserve');
  await pressButton('Reserve');

  expect(requests).toHaveLength(1);
});

it('disables Reserve when offline', async () => {
  await renderLoadedScreen(BookingConfirmScreen, { params });

  setOffline();

  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});

describe('weekly series', () => {
  const PREVIEW_ROUTE = 'POST /bookings/series/preview';

  async function chooseWeeklyRepeat() {
    await renderLoadedScreen(BookingConfirmScreen, { params });
    await pressButton(/^Repeat:/);
    await pressControl('radio', /^Weekly until Mar 4/);
  }

  beforeEach(async () => {
    mockResponse(PREVIEW_ROUTE, buildSeriesPreview(['2027-02-18']));
  });

  it("shows each month's overage", async () => {
    await chooseWeeklyRepeat();

    expect(
      await screen.findAllByText(/^1 h over your (February|March) allowance/),
    ).toHaveLength(2);
  });

  it('skips the dates that it showed as taken', async () => {
    const requests = mockResponse('POST /bookings/series', buildPage([]));
    await chooseWeeklyRepeat();
    await screen.findByText('Already taken: Feb 18');

    await pressButton('Reserve');

    await screen.findByText('Studio is reserved');
    expect(requests[0].body).toMatchObject({
      lastDate: '2027-03-04',
      skippedDates: ['2027-02-18'],
    });
  });

  it('refreshes the taken dates after a conflict', async () => {
    mockError('POST /bookings/series', 409, 'booking_conflict');
    await chooseWeeklyRepeat();
    await screen.findByText('Already taken: Feb 18');
    mockResponse(
      PREVIEW_ROUTE,
      buildSeriesPreview(['2027-02-18', '2027-02-25']),
    );

    await pressButton('Reserve');

    expect(
      await screen.findByText('Already taken: Feb 18, Feb 25'),
    ).toBeOnTheScreen();
  });

  it('reports a series whose response was lost as saved', async () => {
    mockResponse(PREVIEW_ROUTE, buildSeriesPreview([]));
    await chooseWeeklyRepeat();
    await screen.findByText('$40.00 plus tax');
    mockError('POST /bookings/series', 503, 'database_unavailable');
    await pressButton('Reserve');
    await screen.findByText(/won't be saved twice/);
    mockError('POST /bookings/series', 409, 'idempotency_key_reused');

    await pressButton('Reserve');

    expect(await screen.findByText('This was already saved')).toBeOnTheScreen();
  });

  it('does not reserve before the dates are checked', async () => {
    mockPendingResponse(PREVIEW_ROUTE);
    await chooseWeeklyRepeat();

    expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
  });
});

it('repeats the shown price after a lost response', async () => {
  const { requests, sendResponse } = mockDelayedResponse('POST /bookings');
  await renderLoadedScreen(BookingConfirmScreen, { params });
  await screen.findByText('No extra charge');
  mockResponse(
    'POST /bookings/preview',
    buildBookingPreview({ overageHours: 2, overageAmount: '40.00' }),
  );
  await pressButton('Reserve');
  await sendResponse({ code: 'database_unavailable' }, 503);
  await screen.findByText(/it won't be saved twice/);

  await pressButton('Reserve');

  await waitFor(() => expect(requests[1].body.expectedAmount).toBe('0.00'));
});

it('gives the reason for a refused preview, without Retry', async () => {
  mockError('POST /bookings/preview', 422, 'booking_after_end_date');

  await renderLoadedScreen(BookingConfirmScreen, { params });

  expect(
    await screen.findByText("That's after the membership's last day."),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('updates the price when a colleague uses the allowance', async () => {
  const { queryClient } = await renderLoadedScreen(BookingConfirmScreen, {
    params,
  });
  await screen.findByText('No extra charge');
  mockResponse(
    'POST /bookings/preview',
    buildBookingPreview({ overageHours: 2, overageAmount: '40.00' }),
  );

  invalidateKeys(queryClient, listOutdatedKeys('usage:changed'));

  expect(await screen.findByText('$40.00 plus tax')).toBeOnTheScreen();
});
