import { formatDate } from './dates';

export function describeInstructions({ untilDate }) {
  return untilDate
    ? `Instructions until ${formatDate(untilDate)}`
    : 'Standing instructions';
}

export function hasOpenReply({ repliedAt, replyDoneAt }) {
  return Boolean(repliedAt) && !replyDoneAt;
}
