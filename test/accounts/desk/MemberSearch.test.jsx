import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import MemberSearch from '../../../src/components/accounts/members/MemberSearch';
import { buildDeskMember } from '../../factories/accounts';
import { buildPage } from '../../factories/page';
import { mockRoute } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { fillFields } from '../../support/userActions';

it('finds a deactivated member, who cannot be selected', async () => {
  const member = buildDeskMember({ active: false });
  mockRoute('GET /desk/members', ({ query }) =>
    HttpResponse.json(buildPage(query.group === 'all' ? [member] : [])),
  );
  renderDeskScreen(MemberSearch);

  fillFields({ 'Name or company': 'maya' });

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: member.name }),
  ).not.toBeOnTheScreen();
});
