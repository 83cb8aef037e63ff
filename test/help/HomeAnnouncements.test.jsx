import { screen } from '@testing-library/react-native';
import HomeScreen from '../../src/screens/dashboards/HomeScreen';
import { buildAnnouncement } from '../factories/help';
import { buildHome } from '../factories/home';
import { createFakePush } from '../fakes/createFakePush';
import { mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

function renderHome(announcement = buildAnnouncement()) {
  return renderLoadedScreen(HomeScreen, {
    home: buildHome({ announcements: [announcement] }),
    deviceServices: { push: createFakePush('denied') },
  });
}

async function dismissAnnouncement() {
  await renderHome();
  mockResponse('PUT /announcements/{announcementId}/dismissal');
  mockResponse('GET /home', buildHome());
  await pressButton('Dismiss Elevator out of service');
}

it('hides a cached announcement that has ended', async () => {
  await renderHome(buildAnnouncement({ endsAt: '2027-02-10T09:00:00-05:00' }));

  expect(screen.queryByText('Elevator out of service')).not.toBeOnTheScreen();
});

it('removes a dismissed announcement', async () => {
  await dismissAnnouncement();

  expect(screen.queryByText('Elevator out of service')).not.toBeOnTheScreen();
});

it('undoes a dismissal', async () => {
  const requests = mockResponse(
    'DELETE /announcements/{announcementId}/dismissal',
  );
  await dismissAnnouncement();

  await pressButton('Undo');

  expect(requests).toHaveLength(1);
});
