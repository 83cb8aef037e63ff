import { screen, waitFor } from '@testing-library/react-native';
import EditPhoneMessageScreen from '../../../src/screens/inbox/desk/EditPhoneMessageScreen';
import LogPhoneMessageScreen from '../../../src/screens/inbox/desk/LogPhoneMessageScreen';
import {
  buildCallInstructions,
  buildDeskPhoneMessage,
} from '../../factories/inbox';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  chooseMember,
  fillFields,
  pressButton,
} from '../../support/userActions';

const contextRoute = 'GET /desk/members/{memberId}/call-context';
const message = buildDeskPhoneMessage();

async function submitCall() {
  const view = await renderLoadedDeskScreen(LogPhoneMessageScreen, {
    params: { memberId: message.memberId },
  });
  fillFields({ Caller: 'Marcus Webb', Message: 'Please call back.' });
  await pressButton('Save and notify Ana');
  return view;
}

beforeEach(() => {
  mockDeskMember(message.member);
  mockResponse('GET /desk/phone-messages/{phoneMessageId}', message);
});

it("shows the chosen member's room and instructions", async () => {
  mockResponse(contextRoute, {
    instructions: buildCallInstructions({ text: 'Put the bank through' }),
    location: { roomName: 'Studio', until: '2027-02-10T12:30:00-05:00' },
  });
  await renderLoadedDeskScreen(LogPhoneMessageScreen);

  await chooseMember();

  expect(await screen.findByText('In Studio until 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Put the bank through')).toBeOnTheScreen();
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
  mockResponse(contextRoute, {
    instructions: buildCallInstructions(),
    location: null,
  });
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
  await renderLoadedDeskScreen(LogPhoneMessageScreen);

  setOffline();

  expect(
    await screen.findByRole('button', { name: 'Save and notify' }),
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
