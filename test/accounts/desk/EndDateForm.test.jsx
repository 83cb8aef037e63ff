import { screen } from '@testing-library/react-native';
import CompanyEndDateScreen from '../../../src/screens/accounts/desk/CompanyEndDateScreen';
import MemberEndDateScreen from '../../../src/screens/accounts/desk/MemberEndDateScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { buildChangePreview, buildCompany } from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { chooseDate, pressButton } from '../../support/userActions';

describe.each([
  [
    'company',
    CompanyEndDateScreen,
    '/desk/companies/{companyId}',
    { companyId: 'company-1' },
    buildCompany,
  ],
  [
    'member',
    MemberEndDateScreen,
    '/desk/members/{memberId}',
    { memberId: 'member-2' },
    buildMemberOverview,
  ],
])('the last day of a %s', (_, Component, path, params, buildRecord) => {
  /** Returns the requests of the preview and of the write. */
  async function renderForm(endDate) {
    mockResponse(`GET ${path}`, buildRecord({ endDate }));
    const previewRequests = mockResponse(
      `POST ${path}/preview`,
      buildChangePreview(),
    );
    const writeRequests = mockResponse(`PATCH ${path}`, buildRecord());
    await renderLoadedDeskScreen(Component, { params });
    return { previewRequests, writeRequests };
  }

  it('is saved as it was previewed', async () => {
    const { previewRequests, writeRequests } = await renderForm(null);
    await chooseDate('Last day', 20);
    await screen.findByText('Effect on Fieldnote');

    await pressButton('Save');

    await screen.findByText('Last day saved');
    expect(previewRequests[0].body).toEqual({ endDate: '2027-02-20' });
    expect(writeRequests[0].body).toEqual({
      endDate: '2027-02-20',
      version: 1,
    });
  });

  it('can be cleared', async () => {
    const { writeRequests } = await renderForm('2027-02-20');
    await pressButton('Clear last day');
    await screen.findByText('Effect on Fieldnote');

    await pressButton('Save');

    await screen.findByText('Last day cleared');
    expect(writeRequests[0].body).toEqual({ endDate: null, version: 1 });
  });
});
