import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import MemberSearch from '../../../src/components/accounts/members/MemberSearch';
import { buildDeskMember, buildMemberPage } from '../../factories/accounts';
import { mockResponse, mockRoute } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { fillFields } from '../../support/userActions';

it('finds a deactivated member, who cannot be selected', async () => {
  const member = buildDeskMember({ active: false });
  mockRoute('GET /desk/members', ({ query }) =>
    HttpResponse.json(buildMemberPage(query.group === 'all' ? [member] : [])),
  );
  renderDeskScreen(MemberSearch);

  fillFields({ 'Name or company': 'maya' });

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: member.name }),
  ).not.toBeOnTheScreen();
});

it.each([
  [{ officeNumber: '204' }, 'Fieldnote · 204'],
  [{ lastDay: '2027-01-31' }, 'Left Jan 31'],
])('shows %j', async (overrides, expectedText) => {
  mockResponse(
    'GET /desk/members',
    buildMemberPage([buildDeskMember(overrides)]),
  );

  renderDeskScreen(MemberSearch);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
