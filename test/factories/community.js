import { buildMemberSummary } from './accounts';
import { buildPage } from './page';

export function buildPublicMember(overrides) {
  return {
    ...buildMemberSummary(),
    title: 'Founder',
    skills: ['Product design', 'Research'],
    role: 'member',
    ...overrides,
  };
}

export function buildDirectoryEntry(overrides) {
  return { ...buildPublicMember(), matchingSkills: [], ...overrides };
}

export function buildDirectoryPage(entries, overview = null) {
  return { ...buildPage(entries), overview };
}

export function buildPublicProfile(overrides) {
  return {
    ...buildPublicMember(),
    bio: 'Builds a research notebook.',
    active: true,
    isBlocked: false,
    ...overrides,
  };
}

/** A message from member-2 to the signed-in member-1. */
export function buildChatMessage({ sequence = 1, ...overrides } = {}) {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: 'member-2',
    recipientId: 'member-1',
    clientMessageId: `client-${sequence}`,
    text: `Message ${sequence}`,
    sentAt: '2027-02-10T09:05:00-05:00',
    read: true,
    ...overrides,
  };
}

export function buildOwnMessage(overrides) {
  return buildChatMessage({
    senderId: 'member-1',
    recipientId: 'member-2',
    read: false,
    ...overrides,
  });
}

export function buildConversation(overrides) {
  return {
    id: 'conversation-1',
    member: buildMemberSummary(),
    lastMessage: buildChatMessage(),
    unreadCount: 0,
    ...overrides,
  };
}

export function buildReport(overrides) {
  return {
    id: 'report-1',
    text: 'Buy now!',
    reason: 'spam',
    sentAt: '2027-02-09T17:20:00-05:00',
    createdAt: '2027-02-10T09:00:00-05:00',
    resolvedAt: null,
    sender: buildMemberSummary(),
    reporter: buildMemberSummary({ id: 'member-3', name: 'Grace Lin' }),
    ...overrides,
  };
}
