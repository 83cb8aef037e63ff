import { screen } from '@testing-library/react-native';
import CompanyMembersScreen from '../../../src/screens/accounts/desk/CompanyMembersScreen';
import { mockCompany } from '../../support/mockRecords';
import {
  renderLoadedDeskScreen,
  renderDeskScreen,
} from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const params = { companyId: 'company-1' };

it('marks a billing contact', async () => {
  mockCompany();

  renderDeskScreen(CompanyMembersScreen, { params });

  expect(await screen.findByText('Billing contact')).toBeOnTheScreen();
});

it.each([
  ['Maya Okafor', { name: 'DeskMember', params: { memberId: 'member-2' } }],
  ['Add person', { name: 'InviteMember', params }],
])('opens the screen behind %s', async (buttonName, expectedNavigation) => {
  mockCompany();
  const { navigations } = await renderLoadedDeskScreen(CompanyMembersScreen, {
    params,
  });

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});
