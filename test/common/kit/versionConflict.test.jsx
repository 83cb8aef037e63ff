import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import EditPhoneMessageScreen from '../../../src/screens/inbox/desk/EditPhoneMessageScreen';
import { buildMemberSummary } from '../../factories/accounts';
import { buildDeskPhoneMessage } from '../../factories/inbox';
import { mockResponse, mockRoute } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const READ_ROUTE = 'GET /desk/phone-messages/{phoneMessageId}';
const SAVE_ROUTE = 'PUT /desk/phone-messages/{phoneMessageId}';
const message = buildDeskPhoneMessage();
const newOwner = buildMemberSummary({ id: 'member-9', name: 'Ben Ortiz' });
const reassignment = { member: newOwner, memberId: newOwner.id };

/** Saves a new caller after a colleague's `changes`. Returns the requests of the save route. */
async function saveAfterColleague(changes) {
  mockResponse(READ_ROUTE, message);
  await renderLoadedScreen(EditPhoneMessageScreen, {
    params: { messageId: message.id },
  });
  fillFields({ Caller: 'Lena Fox' });
  const newerMessage = { ...message, ...changes, version: 2 };
  mockResponse(READ_ROUTE, newerMessage);
  const requests = mockRoute(SAVE_ROUTE, ({ body }) =>
    body.version === 2
      ? HttpResponse.json(newerMessage)
      : HttpResponse.json({ code: 'version_conflict' }, { status: 409 }),
  );
  await pressButton('Save changes');
  return requests;
}

beforeEach(() => mockDeskMember());

it('names what changed', async () => {
  await saveAfterColleague(reassignment);

  expect(await screen.findByText(/^Member: Ben Ortiz/)).toBeOnTheScreen();
});

it("then saves what was typed together with the colleague's change", async () => {
  const requests = await saveAfterColleague(reassignment);
  await screen.findByText(/^Member: Ben Ortiz/);

  await pressButton('Save changes');

  await screen.findByText('Call saved for Ben Ortiz');
  expect(requests[1].body).toMatchObject({
    memberId: newOwner.id,
    callerName: 'Lena Fox',
  });
});

it('keeps what was typed in a field that the colleague also changed', async () => {
  await saveAfterColleague({ callerName: 'Tom Reed' });

  expect(await screen.findByText(/^Caller: Tom Reed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caller')).toHaveDisplayValue('Lena Fox');
});

it('saves without asking if no field of the form changed', async () => {
  await saveAfterColleague({});

  expect(await screen.findByText(/^Call saved/)).toBeOnTheScreen();
});
