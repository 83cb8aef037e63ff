import { buildMemberSummary } from './accounts';
import { buildOverageLine } from './invoicing';

export function buildAnnouncement(overrides) {
  return {
    id: 'announcement-1',
    title: 'Elevator out of service',
    text: 'Please take the stairs.',
    createdAt: '2027-02-10T08:50:00-05:00',
    endsAt: '2027-02-11T08:50:00-05:00',
    ...overrides,
  };
}

export function buildDeskAnnouncement(overrides) {
  return buildAnnouncement({
    authorName: 'Rosa Marín',
    hasEnded: false,
    ...overrides,
  });
}

export function buildTicketMessage(overrides) {
  return {
    id: 'ticket-message-1',
    ticketId: 'ticket-1',
    sequence: 1,
    side: 'member',
    senderId: 'member-2',
    senderName: 'Maya Okafor',
    sentAt: '2027-02-10T09:05:00-05:00',
    text: 'The printer is jammed.',
    photoUrl: null,
    creditNote: null,
    ...overrides,
  };
}

export function buildDeskReply(overrides) {
  return buildTicketMessage({
    id: 'ticket-message-2',
    sequence: 2,
    side: 'desk',
    senderId: 'member-3',
    senderName: 'Rosa Marín',
    text: 'On my way.',
    ...overrides,
  });
}

export function buildTicket(overrides) {
  return {
    id: 'ticket-1',
    member: buildMemberSummary(),
    status: 'open',
    text: 'The printer is jammed.',
    lastMessage: buildTicketMessage(),
    read: true,
    invoiceNumber: null,
    lineDescription: null,
    charge: null,
    canMemberRead: true,
    ...overrides,
  };
}

export function buildChargeTicket(chargeOverrides) {
  const line = { ...buildOverageLine(), id: 'line-1' };
  return buildTicket({
    invoiceNumber: 'INV-00142',
    lineDescription: line.description,
    charge: {
      companyId: 'company-1',
      invoiceId: 'invoice-1',
      invoiceStatus: 'unpaid',
      invoiceBalance: '591.60',
      currency: 'USD',
      line,
      entryCount: 6,
      memberCount: 3,
      ...chargeOverrides,
    },
  });
}
