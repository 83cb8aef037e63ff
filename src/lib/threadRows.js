import { getDatePart } from './dates';

const MAX_GROUP_GAP_MS = 5 * 60_000;

function isSameGroup(message, nextMessage) {
  return (
    Boolean(message?.sentAt && nextMessage?.sentAt) &&
    message.senderId === nextMessage.senderId &&
    getDatePart(message.sentAt) === getDatePart(nextMessage.sentAt) &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) <=
      MAX_GROUP_GAP_MS
  );
}

/**
 * Lays out `messages`, oldest first. `separatorDate` is set on the first message of a day, and the
 * last message of a group shows the time. An unsent message has no `sentAt` and counts as today's.
 */
export function buildThreadRows(messages, { isOwnMessage, today }) {
  const dates = messages.map(message => getDatePart(message.sentAt ?? today));
  return messages.map((message, index) => ({
    message,
    isOwn: isOwnMessage(message),
    separatorDate: dates[index] === dates[index - 1] ? null : dates[index],
    isGroupStart: !isSameGroup(messages[index - 1], message),
    isGroupEnd: !isSameGroup(message, messages[index + 1]),
  }));
}

/** Like buildThreadRows, with a read mark on the last sent and the last read of the user's messages. */
export function buildChatRows(messages, { partnerId, today }) {
  const isOwnMessage = message => message.recipientId === partnerId;
  const storedOwnMessages = messages.filter(
    message => isOwnMessage(message) && message.sentAt && message.text,
  );
  const markedMessages = [
    storedOwnMessages.at(-1),
    storedOwnMessages.findLast(message => message.read),
  ];
  return buildThreadRows(messages, { isOwnMessage, today }).map(row => {
    const hasReadMark = markedMessages.includes(row.message);
    return { ...row, hasReadMark, isGroupEnd: hasReadMark || row.isGroupEnd };
  });
}
