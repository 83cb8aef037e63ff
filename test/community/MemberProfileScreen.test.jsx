import { screen } from '@testing-library/react-native';
import MemberProfileScreen from '../../src/screens/community/MemberProfileScreen';
import { buildPublicProfile } from '../factories/community';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { chooseMenuAction, pressButton } from '../support/userActions';

async function renderProfile(overrides) {
  const profile = buildPublicProfile(overrides);
  mockResponse('GET /members/{memberId}', profile);
  const result = renderScreen(MemberProfileScreen, {
    params: { memberId: profile.id },
  });
  await screen.findByText(profile.bio);
  return result;
}

it('shows the loaded content', async () => {
  mockResponse('GET /members/{memberId}', buildPublicProfile());

  renderScreen(MemberProfileScreen, { params: { memberId: 'member-2' } });

  expect(await screen.findByText('Founder · Fieldnote')).toBeOnTheScreen();
});

it('opens the chat on Message', async () => {
  const { navigations } = await renderProfile();

  await pressButton('Message');

  expect(navigations).toEqual([
    { name: 'Chat', params: { memberId: 'member-2' } },
  ]);
});

it.each([
  [{ id: 'member-1' }, 'This is you.'],
  [{ isBlocked: true }, 'You blocked Maya.'],
  [{ active: false }, 'Maya is no longer with the center.'],
])('replaces Message for %j', async (overrides, expectedText) => {
  await renderProfile(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Message' }),
  ).not.toBeOnTheScreen();
});

it('disables Message offline', async () => {
  await renderProfile();

  setOffline();

  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
});

it('shows why a block failed', async () => {
  mockError('PUT /blocks/{memberId}', 500, 'server_error');
  await renderProfile();
  await chooseMenuAction('Block');

  await pressButton('Block member');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
