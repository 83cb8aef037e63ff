import { screen } from '@testing-library/react-native';
import CommunityScreen from '../../src/screens/community/CommunityScreen';
import { buildDirectoryEntry } from '../factories/community';
import { buildHome } from '../factories/home';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const DIRECTORY = buildPage([buildDirectoryEntry()]);

function searchDirectory(text) {
  fillFields({ 'Name, company or skill': text });
}

async function renderDirectory(options) {
  const requests = mockResponse('GET /members', DIRECTORY);
  const result = renderScreen(CommunityScreen, options);
  await screen.findByText('1 member');
  return { ...result, requests };
}

it('shows the loaded content', async () => {
  mockResponse('GET /members', DIRECTORY);

  renderScreen(CommunityScreen);

  expect(await screen.findByText('Founder · Fieldnote')).toBeOnTheScreen();
});

it('shows a hint and sends no request for one character', async () => {
  const { requests } = await renderDirectory();

  searchDirectory('d');

  expect(await screen.findByText('Keep typing')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('says when a search finds nobody', async () => {
  await renderDirectory();
  const requests = mockResponse('GET /members', buildPage([]));

  searchDirectory('zz');

  expect(await screen.findByText('No members found')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ query: 'zz' });
});

it('does not present the cached list as the result of an offline search', async () => {
  await renderDirectory();
  setOffline();

  searchDirectory('zz');

  expect(
    await screen.findByText('Search needs a connection'),
  ).toBeOnTheScreen();
});

it('shows a matching skill before the ones that do not fit', async () => {
  const skills = ['Hiring', 'Sales', 'Tax', 'Video', 'Web design'];
  mockResponse(
    'GET /members',
    buildPage([
      buildDirectoryEntry({ skills, matchingSkills: ['Web design'] }),
    ]),
  );

  renderScreen(CommunityScreen);

  expect(await screen.findByText('Web design')).toBeOnTheScreen();
  expect(screen.getByText('+2')).toBeOnTheScreen();
});

it('opens a profile', async () => {
  const { navigations } = await renderDirectory();

  await pressButton(/Maya Okafor/);

  expect(navigations).toEqual([
    { name: 'MemberProfile', params: { memberId: 'member-2' } },
  ]);
});

it('shows the unread count on Chats', async () => {
  await renderDirectory({ home: buildHome({ unreadChatMessageCount: 3 }) });

  expect(
    screen.getByRole('button', { name: 'Chats, 3 unread' }),
  ).toBeOnTheScreen();
});
