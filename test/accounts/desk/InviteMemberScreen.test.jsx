import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import InviteMemberScreen from '../../../src/screens/accounts/desk/InviteMemberScreen';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import { buildProfile } from '../../factories/home';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const ROUTE = 'POST /desk/members';
const PREVIEW_ROUTE = 'POST /desk/members/preview';

async function fillForm(params) {
  const view = await renderLoadedDeskScreen(InviteMemberScreen, { params });
  fillFields({ 'E-mail': 'ben@example.com', Name: 'Ben Ortiz' });
  return view;
}

async function choosePlan() {
  await pressButton(/^Plan:/);
  await pressControl('radio', /Private Office/);
}

async function sendInvitation(name = 'Ben Ortiz') {
  await pressButton('Send invitation');
  await screen.findByText(`${name} is invited`);
}

beforeEach(() => {
  mockResponse('GET /desk/plans', buildPage([buildPlan()]));
  mockResponse('GET /desk/companies', buildCompanyPage([buildCompanyRow()]));
  mockCompany();
});

it('closes once the invitation is sent', async () => {
  mockResponse(ROUTE, buildProfile());
  const { isScreenOpen } = await fillForm();

  await sendInvitation();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('keeps the input when the address is already invited', async () => {
  mockError(ROUTE, 409, 'email_taken', 'email');
  await fillForm();

  await pressButton('Send invitation');

  expect(await screen.findByText(/already invited/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ben Ortiz');
});

it('does not join a company whose name was only typed', async () => {
  const requests = mockResponse(ROUTE, buildProfile());
  await fillForm();
  fillFields({ Company: 'Fieldnote' });
  await screen.findByText('Or add them to');

  await sendInvitation();

  expect(requests[0].body.company).toBe('Fieldnote');
  expect(requests[0].body).not.toHaveProperty('companyId');
});

it('joins a suggested company', async () => {
  const requests = mockResponse(ROUTE, buildProfile());
  await fillForm();
  fillFields({ Company: 'Field', Phone: '555 0142' });
  await pressButton('Fieldnote');

  await sendInvitation();

  expect(requests[0].body).toEqual({
    companyId: 'company-1',
    email: 'ben@example.com',
    name: 'Ben Ortiz',
    phone: '555 0142',
    planId: null,
    startDate: '2027-02-10',
  });
});

it('waits for the effect of a plan on the given company', async () => {
  const requests = mockPendingResponse(PREVIEW_ROUTE);
  await fillForm({ companyId: 'company-1' });

  await choosePlan();

  await waitFor(() =>
    expect(requests).toMatchObject([
      {
        body: {
          companyId: 'company-1',
          planId: 'plan-1',
          startDate: '2027-02-10',
        },
      },
    ]),
  );
  expect(
    screen.getByRole('button', { name: 'Send invitation' }),
  ).toBeDisabled();
});

it("invites a colleague to the first person's company", async () => {
  const requests = mockResponse(
    ROUTE,
    buildProfile({ companyId: 'company-7' }),
  );
  await fillForm();
  fireEvent(
    screen.getByLabelText('Invite a colleague next'),
    'valueChange',
    true,
  );
  await sendInvitation();
  await screen.findByLabelText('Choose another company');
  fillFields({ 'E-mail': 'lena@example.com', Name: 'Lena Fox' });

  await sendInvitation('Lena Fox');

  expect(requests[1].body).toMatchObject({
    name: 'Lena Fox',
    companyId: 'company-7',
  });
});
