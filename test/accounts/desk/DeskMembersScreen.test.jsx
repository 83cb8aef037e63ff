import { screen, waitFor } from '@testing-library/react-native';
import DeskMembersScreen from '../../../src/screens/accounts/desk/DeskMembersScreen';
import { buildDeskMember, buildMemberPage } from '../../factories/accounts';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const ROUTE = 'GET /desk/members';

it('shows the loaded content', async () => {
  mockResponse(ROUTE, buildMemberPage([buildDeskMember()]));

  renderDeskScreen(DeskMembersScreen);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('counts the people of every page', async () => {
  mockResponse(ROUTE, {
    ...buildMemberPage([buildDeskMember()]),
    nextCursor: 'cursor-2',
    itemCount: 118,
  });

  renderDeskScreen(DeskMembersScreen);

  expect(await screen.findByText('118 people')).toBeOnTheScreen();
});

it('opens the page of a member', async () => {
  mockResponse(ROUTE, buildMemberPage([buildDeskMember()]));
  const { navigations } = renderDeskScreen(DeskMembersScreen);

  await pressButton(/Maya Okafor/);

  expect(navigations).toEqual([
    { name: 'DeskMember', params: { memberId: 'member-2' } },
  ]);
});

it('searches inactive members too', async () => {
  const requests = mockResponse(ROUTE, buildMemberPage([]));
  renderDeskScreen(DeskMembersScreen);

  fillFields({ 'Name, company or e-mail': 'ma' });

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({ group: 'all', query: 'ma' }),
  );
  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});

it('says when nobody is inactive', async () => {
  mockResponse(ROUTE, buildMemberPage([buildDeskMember()]));
  renderDeskScreen(DeskMembersScreen);
  await screen.findByText('Maya Okafor');
  mockResponse(ROUTE, buildMemberPage([]));

  await pressControl('tab', 'Inactive');

  expect(await screen.findByText('Everyone is active')).toBeOnTheScreen();
});

it('invites staff from the staff list', async () => {
  mockResponse(ROUTE, buildMemberPage([buildDeskMember()]));
  const { navigations } = renderDeskScreen(DeskMembersScreen);
  await pressControl('tab', 'Staff');

  await pressButton('Invite');

  expect(navigations).toEqual([{ name: 'InviteStaff' }]);
});
