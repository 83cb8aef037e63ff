import { screen } from '@testing-library/react-native';
import CommunityScreen from '../../src/screens/community/CommunityScreen';
import {
  buildDirectoryEntry,
  buildDirectoryPage,
  buildPublicMember,
} from '../factories/community';
import { buildHome } from '../factories/home';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const DIRECTORY = buildDirectoryPage(
  [
    buildDirectoryEntry(),
    buildDirectoryEntry({ id: 'member-1', name: 'Ana Díaz', title: null }),
  ],
  {
    memberCount: 118,
    topSkills: [{ name: 'Tax', memberCount: 4 }],
    newMembers: [buildPublicMember({ id: 'member-3', name: 'Yuki Tanaka' })],
  },
);
const TAX_CHIP = 'Tax, 4 members';

function searchDirectory(text) {
  fillFields({ 'Name, company or skill': text });
}

async function renderDirectory(options) {
  const requests = mockResponse('GET /members', DIRECTORY);
  const result = renderScreen(CommunityScreen, options);
  await screen.findByText('Everyone · 118');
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
  const requests = mockResponse('GET /members', buildDirectoryPage([]));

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
    buildDirectoryPage([
      buildDirectoryEntry({ skills, matchingSkills: ['Web design'] }),
    ]),
  );

  renderScreen(CommunityScreen);

  expect(
    await screen.findByText('Web design · Hiring · Sales · +2'),
  ).toBeOnTheScreen();
});

it('opens a profile', async () => {
  const { navigations } = await renderDirectory();

  await pressButton(/^Maya Okafor/);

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

it.each([
  ['Message Maya Okafor', 'Chat', 'member-2'],
  [/^New here: Yuki Tanaka/, 'MemberProfile', 'member-3'],
])('navigates from %s to %s', async (buttonName, name, memberId) => {
  const { navigations } = await renderDirectory();

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name, params: { memberId } }]);
});

it('has no message button for the current member', async () => {
  await renderDirectory();

  expect(
    screen.queryByRole('button', { name: 'Message Ana Díaz' }),
  ).not.toBeOnTheScreen();
});

it('filters by a skill', async () => {
  await renderDirectory();
  const requests = mockResponse(
    'GET /members',
    buildDirectoryPage([buildDirectoryEntry()]),
  );

  await pressControl('checkbox', TAX_CHIP);

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ query: '', skill: 'Tax' });
});

it('clears a skill whose list failed to load', async () => {
  await renderDirectory();
  mockError('GET /members', 400, 'bad_request');
  await pressControl('checkbox', TAX_CHIP);
  await screen.findByRole('button', { name: 'Retry' });

  await pressControl('checkbox', TAX_CHIP);

  expect(await screen.findByText('Everyone · 118')).toBeOnTheScreen();
});

it('disables the skills and the message buttons offline', async () => {
  await renderDirectory();

  setOffline();

  expect(screen.getByRole('checkbox', { name: TAX_CHIP })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Message Maya Okafor' }),
  ).toBeDisabled();
});
