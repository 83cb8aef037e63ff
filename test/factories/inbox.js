const NOTICE_FIELDS = {
  memberId: 'member-1',
  receivedAt: '2027-02-10T09:32:00-05:00',
  read: true,
};

export function buildPhoneMessage(overrides) {
  return {
    ...NOTICE_FIELDS,
    id: 'message-1',
    callerName: 'Marcus Webb',
    callerNumber: '+1 202 555 0147',
    text: 'Please call back.',
    ...overrides,
  };
}

export function buildMailNotice(overrides) {
  return {
    ...NOTICE_FIELDS,
    id: 'notice-1',
    type: 'package',
    sender: 'Fenwick Print',
    status: 'waiting',
    collectedAt: null,
    ...overrides,
  };
}
