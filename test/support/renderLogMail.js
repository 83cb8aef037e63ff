import LogMailScreen from '../../src/screens/inbox/desk/LogMailScreen';
import { eraseMailLog } from '../../src/stores/mailLogStore';
import {
  PICKED_PHOTO,
  buildDeskMailNotice,
  buildMailRecipient,
} from '../factories/inbox';
import { mockResponse } from './mockApi';
import { renderLoadedDeskScreen } from './renderScreen';

export const LOG_ROUTE = 'POST /desk/mail-notices';
const NOTICE_ROUTE = 'GET /desk/mail-notices/{mailNoticeId}';
export const RECIPIENTS_ROUTE = 'GET /desk/mail-notices/recipients';
export const notice = buildDeskMailNotice({ type: 'letter' });
export const ana = buildMailRecipient();
export const luis = buildMailRecipient({ id: 'member-3', name: 'Luis Vega' });
export const ANA_ROW = /^Log .* for Ana Díaz/;
export const LUIS_ROW = /^Log .* for Luis Vega/;
export const photoPicker = { pickPhoto: jest.fn(async () => PICKED_PHOTO) };

beforeEach(eraseMailLog);

export async function renderLogMail({
  members = [ana, luis],
  companies = [],
  savedNotice = notice,
} = {}) {
  // The later mocks take precedence over this path parameter.
  mockResponse(NOTICE_ROUTE, savedNotice);
  mockResponse('GET /desk/mail-notices/recent-senders', {
    senders: ['Tax Office'],
  });
  const recipientRequests = mockResponse(RECIPIENTS_ROUTE, {
    members,
    companies,
  });
  const logRequests = mockResponse(LOG_ROUTE, notice);
  const view = await renderLoadedDeskScreen(LogMailScreen, {
    deviceServices: { photoPicker },
  });
  return { ...view, logRequests, recipientRequests };
}
