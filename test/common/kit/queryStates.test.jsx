import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ROOMS_KEY } from '../../../src/api/bookings/queryKeys';
import { useRoom, useRooms } from '../../../src/api/bookings/rooms';
import {
  buildSearchOptions,
  invalidateKeys,
  useApiQuery,
} from '../../../src/api/client/requestHooks';
import QueryContent from '../../../src/components/layout/QueryContent';
import QueryList from '../../../src/components/layout/QueryList';
import QueryScreen from '../../../src/components/layout/QueryScreen';
import Screen from '../../../src/components/layout/Screen';
import Button from '../../../src/components/ui/Button';
import ListRow from '../../../src/components/ui/ListRow';
import { buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const ROUTE = 'GET /rooms';
const ROOMS = buildPage([buildRoom({ name: 'Studio' })]);

function renderRoom(room) {
  return <ListRow key={room.id} title={room.name} />;
}

function ContentScreen() {
  return (
    <Screen>
      <QueryContent query={useRooms()}>
        {page => page.items.map(renderRoom)}
      </QueryContent>
    </Screen>
  );
}

function ListScreen() {
  return (
    <Screen>
      <QueryList query={useRooms()} renderItem={renderRoom} />
    </Screen>
  );
}

function RecordScreen() {
  return (
    <QueryScreen query={useRoom(ROOMS.items[0].id)}>
      {room => <Screen>{renderRoom(room)}</Screen>}
    </QueryScreen>
  );
}

function SearchScreen() {
  const [searchText, setSearchText] = useState('');
  const query = useApiQuery({
    queryKey: [...ROOMS_KEY, searchText],
    request: { url: '/rooms' },
    ...buildSearchOptions(searchText),
  });
  return (
    <Screen
      header={<Button title="Search" onPress={() => setSearchText('loft')} />}
    >
      <QueryList query={query} renderItem={renderRoom} />
    </Screen>
  );
}

describe.each([
  ['QueryContent', ContentScreen],
  ['QueryList', ListScreen],
  ['QueryScreen', RecordScreen],
])('%s', (_, Component) => {
  it('shows a skeleton while loading', async () => {
    mockPendingResponse(ROUTE);

    renderScreen(Component);

    expect(
      await screen.findByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    mockError(ROUTE, 500, 'server_error');
    renderScreen(Component);
    await screen.findByText("We couldn't load this");
    mockResponse(ROUTE, ROOMS);

    await pressButton('Retry');

    expect(await screen.findByText('Studio')).toBeOnTheScreen();
  });

  it('keeps its content under the banner when offline', async () => {
    mockResponse(ROUTE, ROOMS);
    renderScreen(Component);
    await screen.findByText('Studio');

    setOffline();

    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
    expect(screen.getByText('Studio')).toBeOnTheScreen();
  });

  it('explains that nothing is cached when opened offline', async () => {
    setOffline();

    renderScreen(Component);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('says that a record is gone, without an error or Retry', async () => {
    mockError(ROUTE, 404, 'not_found');

    renderScreen(Component);

    expect(await screen.findByText('Nothing here now')).toBeOnTheScreen();
    expect(screen.queryByText("We couldn't load this")).not.toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('drops its content after a 404', async () => {
    mockResponse(ROUTE, ROOMS);
    const { queryClient } = renderScreen(Component);
    await screen.findByText('Studio');
    mockError(ROUTE, 404, 'not_found');

    invalidateKeys(queryClient, [ROOMS_KEY]);

    expect(
      await screen.findByText('This is no longer available.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Studio')).not.toBeOnTheScreen();
  });
});

it("drops the previous search's rows when offline", async () => {
  mockResponse(ROUTE, ROOMS);
  renderScreen(SearchScreen);
  await screen.findByText('Studio');
  setOffline();

  await pressButton('Search');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
