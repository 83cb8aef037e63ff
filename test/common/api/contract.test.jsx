import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import openApi from '../../../server/openapi.json';
import { listOutdatedKeys } from '../../../src/api/changeEvents';
import { getErrorMessage } from '../../../src/api/errorMessages';
import { SENTENCES_BY_ACTION } from '../../../src/components/audit/auditSentences';
import { buildPublicProfile } from '../../factories/community';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import {
  buildMemberHome,
  emitNativeEvent,
  renderApp,
  setUpSignedInPhone,
} from '../../support/renderApp';

const { AuditAction, ChangeEvent, DeepLink, ErrorCode } =
  openApi.components.schemas;
// These name a defect or a retried handshake, about which a user can do nothing more specific.
const CODES_WITH_GENERIC_MESSAGE = [
  'bad_request',
  'center_exists',
  'client_message_id_reused',
  'method_not_allowed',
  'server_error',
  'session_changed',
];
// The request with which the screen of each link loads its content.
const ROUTES_BY_DEEP_LINK = {
  announcements: 'GET /announcements',
  bookings: 'GET /bookings',
  'chats/{id}': 'GET /conversations/{id}/messages',
  'credit-notes/{id}': 'GET /credit-notes/{id}',
  'desk/tickets/{id}': 'GET /desk/tickets/{id}',
  guests: 'GET /guests',
  'inbox/mail': 'GET /mail-notices',
  'invoices/{id}': 'GET /invoices/{id}',
  'mail-notices/{id}': 'GET /mail-notices/{id}',
  'money-movements/{id}': 'GET /money-movements/{id}',
  'payments/{id}': 'GET /payments/{id}',
  'phone-messages/{id}': 'GET /phone-messages/{id}',
  'tickets/{id}': 'GET /tickets/{id}',
};

it('has a message for every error code', () => {
  const genericMessage = getErrorMessage({ code: 'unknown' });

  const codes = ErrorCode.enum.filter(
    code => getErrorMessage({ code }) === genericMessage,
  );

  expect(codes.sort()).toEqual(CODES_WITH_GENERIC_MESSAGE);
});

it('has a sentence for every audit action', () => {
  expect(Object.keys(SENTENCES_BY_ACTION).sort()).toEqual(
    [...AuditAction.enum].sort(),
  );
});

it.each(ChangeEvent.enum)('refetches a query on %s', eventName => {
  expect(listOutdatedKeys(eventName)).not.toEqual([]);
});

it.each(DeepLink.enum)('opens the screen of the link %s', async deepLink => {
  mockPendingResponse('GET /*');
  const role = deepLink.startsWith('desk/') ? 'staff' : 'member';
  const deviceServices = await setUpSignedInPhone(
    buildMemberHome('Ana', { role }),
  );
  mockResponse('GET /members/{memberId}', buildPublicProfile());
  mockError(
    ROUTES_BY_DEEP_LINK[deepLink].replace('{id}', 'record-7'),
    500,
    'server_error',
  );
  renderApp(deviceServices);
  await screen.findByRole('tab', { name: 'Home' });

  await emitNativeEvent(Linking, 'url', {
    url: `portico://${deepLink.replace('{id}', 'record-7')}`,
  });

  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
});
