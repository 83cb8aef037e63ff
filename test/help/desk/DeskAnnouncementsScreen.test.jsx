import { screen } from '@testing-library/react-native';
import DeskAnnouncementsScreen from '../../../src/screens/help/desk/DeskAnnouncementsScreen';
import { buildAnnouncement, buildDeskAnnouncement } from '../../factories/help';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function renderAnnouncement(overrides) {
  mockResponse(
    'GET /desk/announcements',
    buildPage([buildDeskAnnouncement(overrides)]),
  );
  return renderLoadedDeskScreen(DeskAnnouncementsScreen);
}

it('ends a current announcement after asking', async () => {
  const requests = mockResponse(
    'POST /desk/announcements/{announcementId}/end',
    buildAnnouncement(),
  );
  await renderAnnouncement();
  await pressButton(/^End now/);

  await pressButton('End announcement');

  expect(requests[0].params).toEqual({ announcementId: 'announcement-1' });
});

it('lists an ended announcement under Past, without an action', async () => {
  await renderAnnouncement({ hasEnded: true });

  expect(screen.getByText('Past')).toBeOnTheScreen();
  expect(screen.queryByText('End now')).not.toBeOnTheScreen();
});
