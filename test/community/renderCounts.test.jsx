import { screen } from '@testing-library/react-native';
import CommunityScreen from '../../src/screens/community/CommunityScreen';
import {
  buildChatMessage,
  buildDirectoryEntry,
  buildDirectoryPage,
} from '../factories/community';
import { mockResponse } from '../support/mockApi';
import { takeRenderedIds } from '../support/profileRenders';
import { mockThread, renderChat } from '../support/renderChat';
import { renderScreen } from '../support/renderScreen';
import { fillFields } from '../support/userActions';

jest.mock('../../src/components/ui/Text', () =>
  require('../support/profileRenders').profileComponent(
    jest.requireActual('../../src/components/ui/Text').default,
    props => String(props.children),
  ),
);

describe('a thread of 10 messages', () => {
  let threadRequests;
  let receiveEvent;

  beforeEach(async () => {
    threadRequests = mockThread(
      Array.from({ length: 10 }, (_, index) =>
        buildChatMessage({ sequence: index + 1 }),
      ),
    );
    ({ receiveEvent } = await renderChat());
    await screen.findByText('Message 10');
    await takeRenderedIds();
  });

  it('redraws only a new message and the one whose time label it takes', async () => {
    const requestCount = threadRequests.length;

    await receiveEvent(
      'message:new',
      buildChatMessage({ sequence: 11, read: false }),
    );

    await screen.findByText('Message 11');
    expect(await takeRenderedIds()).toEqual([
      '09:05',
      'Message 10',
      'Message 11',
    ]);
    expect(threadRequests).toHaveLength(requestCount);
  });

  it('redraws no text for a keystroke in the composer', async () => {
    fillFields({ Message: 'H' });

    expect(screen.getByDisplayValue('H')).toBeOnTheScreen();
    expect(await takeRenderedIds()).toEqual([]);
  });
});

it('does not redraw a member who still matches after a keystroke in search', async () => {
  const remainingEntry = buildDirectoryEntry();
  mockResponse(
    'GET /members',
    buildDirectoryPage([
      remainingEntry,
      buildDirectoryEntry({ id: 'member-3', name: 'Yuki' }),
    ]),
  );
  renderScreen(CommunityScreen);
  await screen.findByText('Yuki');
  mockResponse('GET /members', buildDirectoryPage([remainingEntry]));
  await takeRenderedIds();

  fillFields({ 'Name, company or skill': 'ma' });

  await screen.findByText('1 member');
  expect(await takeRenderedIds()).not.toContain(remainingEntry.name);
});

it('redraws no text for a keystroke in search before the pause', async () => {
  mockResponse('GET /members', buildDirectoryPage([buildDirectoryEntry()]));
  renderScreen(CommunityScreen);
  await screen.findByText('1 member');
  await takeRenderedIds();

  fillFields({ 'Name, company or skill': 'ma' });

  expect(screen.getByDisplayValue('ma')).toBeOnTheScreen();
  expect(await takeRenderedIds()).toEqual([]);
});
