import { fireEvent, screen } from '@testing-library/react-native';
import MarkForwardedScreen from '../../../src/screens/inbox/desk/MarkForwardedScreen';
import {
  buildDeskMailNotice,
  buildWaitingMailPage,
} from '../../factories/inbox';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'POST /desk/mail-notices/forward';
const request = { requestedAction: 'forward', forwardAddress: '7 Elm Street' };
const notices = [
  buildDeskMailNotice(request),
  buildDeskMailNotice({ ...request, id: 'notice-2', sender: 'Tax Office' }),
  buildDeskMailNotice({ ...request, id: 'notice-3', forwardAddress: '1 Oak' }),
  buildDeskMailNotice({ id: 'notice-4' }),
];

async function openForm() {
  mockDeskMember(notices[0].member);
  mockResponse('GET /desk/mail-notices/{mailNoticeId}', notices[0]);
  mockResponse('GET /desk/mail-notices/waiting', buildWaitingMailPage(notices));
  renderDeskScreen(MarkForwardedScreen, { params: { noticeId: 'notice-1' } });
  await screen.findByText('7 Elm Street');
}

it('forwards the items for one address as one parcel', async () => {
  const requests = mockResponse(route, { notices });
  await openForm();
  fillFields({ 'Tracking number': '1Z999', 'Postage in USD': '4,20' });

  await pressButton('Save and notify Ana');

  await screen.findByText('2 items forwarded · $4.20 postage');
  expect(requests[0].body).toEqual({
    recipientId: 'member-1',
    noticeIds: ['notice-1', 'notice-2'],
    forwardAddress: '7 Elm Street',
    trackingNumber: '1Z999',
    postage: '4.20',
  });
});

it('leaves out an item that is switched off', async () => {
  const requests = mockResponse(route, { notices });
  await openForm();
  fireEvent(screen.getByLabelText('From Tax Office'), 'valueChange', false);

  await pressButton('Save and notify Ana');

  await screen.findByText('1 item forwarded');
  expect(requests[0].body).toMatchObject({
    noticeIds: ['notice-1'],
    postage: null,
  });
});

it('names the item whose request has changed', async () => {
  mockError(route, 409, 'mail_request_changed');
  await openForm();
  mockResponse(
    'GET /desk/mail-notices/waiting',
    buildWaitingMailPage([notices[0]]),
  );

  await pressButton('Save and notify Ana');

  expect(await screen.findByText(/No longer requested/)).toBeOnTheScreen();
});

it.each([
  ['0', 'Must be above 0, or empty'],
  ['four', 'Enter a number'],
])('refuses the postage %p', async (postage, expectedText) => {
  await openForm();
  fillFields({ 'Postage in USD': postage });

  await pressButton('Save and notify Ana');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the tracking number when saving fails', async () => {
  mockError(route, 500, 'server_error');
  await openForm();
  fillFields({ 'Tracking number': '1Z999' });

  await pressButton('Save and notify Ana');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('1Z999');
});
