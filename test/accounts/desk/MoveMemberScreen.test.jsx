import { screen } from '@testing-library/react-native';
import MoveMemberScreen from '../../../src/screens/accounts/desk/MoveMemberScreen';
import { buildMemberOverview } from '../../factories/accounts';
import {
  buildChangePreview,
  buildCompanyEffect,
  buildCompanyPage,
  buildCompanyRow,
} from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const faro = { id: 'company-2', name: 'Faro' };

async function chooseCompany(name) {
  mockDeskMember();
  mockResponse(
    'GET /desk/companies',
    buildCompanyPage([buildCompanyRow(faro), buildCompanyRow()]),
  );
  await renderLoadedDeskScreen(MoveMemberScreen, {
    params: { memberId: 'member-2' },
  });
  await pressButton(/^Move to:/);
  await pressButton(name);
}

it('moves the member after showing the effect on both companies', async () => {
  mockResponse(
    'POST /desk/members/{memberId}/preview',
    buildChangePreview([
      buildCompanyEffect({ company: faro }),
      buildCompanyEffect(),
    ]),
  );
  const requests = mockResponse(
    'PATCH /desk/members/{memberId}',
    buildMemberOverview({ companyId: faro.id, company: faro.name }),
  );
  await chooseCompany('Faro');
  await screen.findByText('Change for 2 companies');

  await pressButton('Move member');

  await screen.findByText('Maya Okafor moved to Faro');
  expect(requests[0].body).toEqual({ companyId: faro.id, version: 1 });
});

it("refuses the member's own company", async () => {
  await chooseCompany('Fieldnote');

  await pressButton('Move member');

  expect(
    await screen.findByText('They are already in this company'),
  ).toBeOnTheScreen();
});
