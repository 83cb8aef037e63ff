import { getDatePart } from './dates';

const MAX_GROUP_GAP_MS = 5 * 60_000;

function isSameGroup(message, nextMessage) {
  return (
    Boolean(message.sentAt && nextMessage?.sentAt) &&
    message.recipientId === nextMessage.recipientId &&
    getDatePart(message.sentAt) === getDatePart(nextMessage.sentAt) &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) <=
      MAX_GROUP_GAP_MS
  );
}

/**
 * Lays out `messages`, oldest first. `separatorDate` is set on the first message of a day, and the
 * last message of a group shows the time. An unsent message has no `sentAt` and counts as today's.
 */
export function buildThreadRows(messages, { partnerId, today }) {
  const dates = messages.map(message => getDatePart(message.sentAt ?? today));
  const storedOwnMessages = messages.filter(
    message =>
      message.recipientId === partnerId && message.sentAt && message.text,
  );
  const markedMessages = [
    storedOwnMessages.at(-1),
    storedOwnMessages.findLast(message => message.read),
  ];
  return messages.map((message, index) => {
    const hasReadMark = markedMessages.includes(message);
    return {
      message,
      isOwn: message.recipientId === partnerId,
      separatorDate: dates[index] === dates[index - 1] ? null : dates[index],
      isGroupEnd: hasReadMark || !isSameGroup(message, messages[index + 1]),
      hasReadMark,
    };
  });
}
