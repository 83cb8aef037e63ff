import { act, waitFor } from '@testing-library/react-native';
import DayChangeListener from '../../../src/listeners/DayChangeListener';
import { useClockStore } from '../../../src/stores/clockStore';
import { TODAY, TOMORROW } from '../../factories/bookings';
import { buildHome } from '../../factories/home';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

it.each([
  [0, `${TODAY}T23:59:59`],
  [0, `${TOMORROW}T00:00:10`],
  [1, `${TOMORROW}T00:00:40`],
])(
  'refetches %i times when the clock reaches %s',
  async (expectedCount, time) => {
    const { queryClient } = renderScreen(DayChangeListener);
    const requests = mockResponse('GET /home', buildHome());

    await act(async () =>
      useClockStore.setState({ now: Date.parse(`${time}-05:00`) }),
    );

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(requests).toHaveLength(expectedCount);
  },
);
