import { screen, waitFor } from '@testing-library/react-native';
import EditPhoneMessageScreen from '../../../src/screens/inbox/desk/EditPhoneMessageScreen';
import LogPhoneMessageScreen from '../../../src/screens/inbox/desk/LogPhoneMessageScreen';
import { buildDeskMember, buildMemberPage } from '../../factories/accounts';
import {
  buildCallContext,
  buildKnownCaller,
} from '../../factories/callContext';
import {
  buildCallInstructions,
  buildDeskPhoneMessage,
} from '../../factories/inbox';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  chooseMember,
  fillFields,
  pressButton,
} from '../../support/userActions';

const contextRoute = 'GET /desk/members/{memberId}/call-context';
const message = buildDeskPhoneMessage();

function renderForm() {
  return renderLoadedDeskScreen(LogPhoneMessageScreen, {
    params: { memberId: message.memberId },
  });
}

async function submitCall() {
  const view = await renderForm();
  fillFields({ Caller: 'Marcus Webb', Message: 'Please call back.' });
  await pressButton('Save and notify Ana');
  return view;
}

beforeEach(() => {
  mockDeskMember(message.member);
  mockResponse(contextRoute, buildCallContext());
  mockResponse('GET /desk/phone-messages/{phoneMessageId}', message);
});

it.each([
  ['“Fieldnote, hello”', { greeting: 'Fieldnote, hello' }],
  [
    'Put the bank through',
    { instructions: buildCallInstructions({ text: 'Put the bank through' }) },
  ],
  [
    'In Studio until 12:30',
    { location: { roomName: 'Studio', until: '2027-02-10T12:30:00-05:00' } },
  ],
  [
    '555 0177',
    {
      colleagues: [
        {
          id: 'member-3',
          name: 'Luis Vega',
          phone: '555 0177',
          location: null,
        },
      ],
    },
  ],
])('shows %s after the member search', async (expectedText, context) => {
  mockResponse('GET /desk/members', buildMemberPage([buildDeskMember()]));
  mockResponse(contextRoute, buildCallContext(context));
  await renderLoadedDeskScreen(LogPhoneMessageScreen);

  await pressButton('Maya Okafor');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('logs a known caller and a quick message without typing', async () => {
  mockResponse(
    contextRoute,
    buildCallContext({ callers: [buildKnownCaller()] }),
  );
  const requests = mockResponse('POST /desk/phone-messages', message);
  await renderForm();
  await pressButton('+1 202 555 0147 · 3 calls, last yesterday');
  await pressButton('Will call again');

  await pressButton('Save and notify Ana');

  await screen.findByText(/^Call logged/);
  expect(requests[0].body).toMatchObject({
    callerName: 'Marcus Webb',
    callerNumber: '+1 202 555 0147',
    text: 'Will call again',
  });
});

it('says that the instructions are still loading', async () => {
  mockPendingResponse(contextRoute);

  await renderForm();

  expect(screen.getByText('Loading their instructions…')).toBeOnTheScreen();
});

it('narrows the known callers by the typed name', async () => {
  const callers = [
    buildKnownCaller(),
    buildKnownCaller({ name: 'Priya Raman' }),
  ];
  mockResponse(contextRoute, buildCallContext({ callers }));
  await renderForm();

  fillFields({ Caller: 'pri' });

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Webb')).not.toBeOnTheScreen();
});

it('keeps the caller when the member is changed', async () => {
  mockResponse('GET /desk/members', buildMemberPage([buildDeskMember()]));
  await renderForm();
  fillFields({ Caller: 'Marcus Webb' });
  await pressButton('Change member');

  await pressButton('Maya Okafor');

  await screen.findByText('Save and notify Maya');
  expect(screen.getByLabelText('Caller')).toHaveDisplayValue('Marcus Webb');
});

it('logs the call even if the instructions fail to load', async () => {
  mockError(contextRoute, 500, 'server_error');
  const requests = mockResponse('POST /desk/phone-messages', message);

  const { isScreenOpen } = await submitCall();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    memberId: 'member-1',
    callerName: 'Marcus Webb',
    callerNumber: '',
    text: 'Please call back.',
  });
});

it('keeps the message when saving fails', async () => {
  mockError('POST /desk/phone-messages', 500, 'server_error');

  await submitCall();

  expect(
    await screen.findByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Please call back.',
  );
});

it('cannot save when offline', async () => {
  await renderForm();

  setOffline();

  expect(
    await screen.findByRole('button', { name: 'Save and notify Ana' }),
  ).toBeDisabled();
});

describe('editing', () => {
  it('does not promise a notification for the same member', async () => {
    await renderLoadedDeskScreen(EditPhoneMessageScreen, {
      params: { messageId: message.id },
    });

    expect(
      await screen.findByRole('button', { name: 'Save changes' }),
    ).toBeOnTheScreen();
  });

  it('keeps the edit when saving fails', async () => {
    mockError('PUT /desk/phone-messages/{phoneMessageId}', 500, 'server_error');
    await renderLoadedDeskScreen(EditPhoneMessageScreen, {
      params: { messageId: message.id },
    });
    fillFields({ Message: 'Call before noon.' });

    await pressButton('Save changes');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Call before noon.',
    );
  });

  it('reassigns the message to another member', async () => {
    const requests = mockResponse(
      'PUT /desk/phone-messages/{phoneMessageId}',
      message,
    );
    await renderLoadedDeskScreen(EditPhoneMessageScreen, {
      params: { messageId: message.id },
    });
    mockDeskMember();
    const member = await chooseMember();

    await pressButton('Save and notify Maya');

    await screen.findByText('Call saved for Maya Okafor');
    expect(requests[0].body).toMatchObject({
      memberId: member.id,
      text: message.text,
    });
  });
});
