export function buildDeskSummary(overrides) {
  return {
    waitingMailCount: 7,
    oldestWaitingMailAt: '2027-02-04T11:00:00-05:00',
    callCount: 12,
    unreadCallCount: 3,
    guestCount: 4,
    expectedGuestCount: 2,
    bookingCount: 9,
    nextBooking: null,
    overdueInvoiceCount: 2,
    overdueAmount: '1218.00',
    openReplyCount: 0,
    mailRequestCount: 0,
    flaggedMailCount: 0,
    openReportCount: 0,
    ...overrides,
  };
}
