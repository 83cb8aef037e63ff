import { buildMemberSummary } from './accounts';

const NOTICE_FIELDS = {
  memberId: 'member-1',
  receivedAt: '2027-02-10T09:32:00-05:00',
  read: true,
};
const RECIPIENT = buildMemberSummary({
  id: 'member-1',
  name: 'Ana Díaz',
  company: 'Northlight',
});

export const OPEN_REPLY = {
  replyText: "I'll call at 15:00",
  repliedAt: '2027-02-10T09:35:00-05:00',
};
export const PHOTO_URL = '/mail-notices/notice-1/photos/photo-1';
export const PICKED_PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};

export function buildPhoneMessage(overrides) {
  return {
    version: 1,
    ...NOTICE_FIELDS,
    id: 'message-1',
    callerName: 'Marcus Webb',
    callerNumber: '+1 202 555 0147',
    text: 'Please call back.',
    replyText: null,
    repliedAt: null,
    replyDoneAt: null,
    ...overrides,
  };
}

export function buildDeskPhoneMessage(overrides) {
  return buildPhoneMessage({
    member: RECIPIENT,
    previousReplyText: null,
    ...overrides,
  });
}

export function buildCallInstructions(overrides) {
  return {
    version: 1,
    text: null,
    untilDate: null,
    ...overrides,
  };
}

export function buildMailNotice(overrides) {
  return {
    version: 1,
    ...NOTICE_FIELDS,
    id: 'notice-1',
    type: 'package',
    sender: 'Fenwick Print',
    photoUrl: null,
    status: 'waiting',
    closedAt: null,
    requestedAction: null,
    requestedAt: overrides?.requestedAction
      ? '2027-02-10T09:35:00-05:00'
      : null,
    forwardAddress: null,
    trackingNumber: null,
    scannedAt: null,
    scanPageUrls: [],
    ...overrides,
  };
}

export function buildDeskMailNotice(overrides) {
  return buildMailNotice({
    member: RECIPIENT,
    flagged: false,
    isDeletable: true,
    ...overrides,
  });
}

export function buildMailRecipient(overrides) {
  return {
    ...RECIPIENT,
    officeNumber: '204',
    notificationsEnabled: true,
    standingMailAction: 'hold',
    lastDay: null,
    hasLeft: false,
    ...overrides,
  };
}

/** A page with one member's `notices`, or an empty page. */
export function buildWaitingMailPage(notices) {
  const items =
    notices.length > 0 ? [{ ...RECIPIENT, officeNumber: '204', notices }] : [];
  return {
    items,
    nextCursor: null,
    noticeCount: notices.length,
    memberCount: items.length,
  };
}
