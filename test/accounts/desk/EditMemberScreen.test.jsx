import { screen, waitFor } from '@testing-library/react-native';
import EditMemberScreen from '../../../src/screens/accounts/desk/EditMemberScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const ROUTE = 'PATCH /desk/members/{memberId}';
const params = { memberId: 'member-2' };

beforeEach(() => {
  mockDeskMember();
});

it('sends the edited fields with their version', async () => {
  const requests = mockResponse(ROUTE, buildMemberOverview());
  const { isScreenOpen } = await renderLoadedDeskScreen(EditMemberScreen, {
    params,
  });
  fillFields({ Phone: '555 0142' });

  await pressButton('Save changes');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toMatchObject({
    version: 1,
    phone: '555 0142',
  });
});

it('keeps a taken address beside its error', async () => {
  mockError(ROUTE, 409, 'email_taken', 'email');
  await renderLoadedDeskScreen(EditMemberScreen, { params });
  fillFields({ 'E-mail': 'ana@example.com' });

  await pressButton('Save changes');

  expect(await screen.findByText(/already invited/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

it('cannot save when offline', async () => {
  await renderLoadedDeskScreen(EditMemberScreen, { params });

  setOffline();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

describe("a change of one's own address", () => {
  async function editOwnAddress() {
    mockDeskMember({ id: 'member-1' });
    const view = await renderLoadedDeskScreen(EditMemberScreen, {
      params: { memberId: 'member-1' },
    });
    fillFields({ 'E-mail': 'Okafor@example.com' });
    return view;
  }

  it('is not sent without a code', async () => {
    const requests = mockResponse(ROUTE, buildMemberOverview());
    await editOwnAddress();

    await pressButton('Save changes');

    expect(await screen.findByText('Enter the 6-digit code')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('is sent with the code that the new address received', async () => {
    const email = 'okafor@example.com';
    const codeRequests = mockResponse('POST /auth/code', {
      resendDelaySeconds: 30,
    });
    const requests = mockResponse(ROUTE, buildMemberOverview());
    const { isScreenOpen } = await editOwnAddress();
    await pressButton('Send a code');
    fillFields({ '6-digit code': '481 627' });

    await pressButton('Save changes');

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    expect(codeRequests).toMatchObject([{ body: { email } }]);
    expect(requests[0].body).toMatchObject({ email, code: '481627' });
  });

  it('shows an incorrect code beside its field', async () => {
    mockError(ROUTE, 422, 'incorrect_code', 'code');
    await editOwnAddress();
    fillFields({ '6-digit code': '000000' });

    await pressButton('Save changes');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });
});
