import { fireEvent, screen } from '@testing-library/react-native';
import NewAnnouncementScreen from '../../../src/screens/help/desk/NewAnnouncementScreen';
import { buildAnnouncement } from '../../factories/help';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { chooseDate, fillFields, pressButton } from '../../support/userActions';

beforeEach(() => {
  renderDeskScreen(NewAnnouncementScreen, { permissions: [] });
  fillFields({ Title: 'Fire drill', Message: 'Leave by the stairs.' });
});

function showEndFields() {
  fireEvent(screen.getByLabelText('Choose when it ends'), 'valueChange', true);
}

async function sendAnnouncement() {
  await pressButton('Send to everyone');
  await pressButton('Send now');
}

it('leaves the default end to the server', async () => {
  const requests = mockResponse(
    'POST /desk/announcements',
    buildAnnouncement(),
  );

  await sendAnnouncement();

  expect(requests[0].body).toEqual({
    title: 'Fire drill',
    text: 'Leave by the stairs.',
    endsAt: null,
  });
});

it("sends a chosen end as the center's wall-clock time", async () => {
  const requests = mockResponse(
    'POST /desk/announcements',
    buildAnnouncement(),
  );
  showEndFields();
  await chooseDate('End date', 12);

  await sendAnnouncement();

  expect(requests[0].body.endsAt).toBe('2027-02-12T10:00');
});

it('shows a refused end', async () => {
  mockError(
    'POST /desk/announcements',
    422,
    'announcement_end_passed',
    'endsAt',
  );
  showEndFields();

  await sendAnnouncement();

  expect(
    await screen.findByText('That time has already passed.'),
  ).toBeOnTheScreen();
});
