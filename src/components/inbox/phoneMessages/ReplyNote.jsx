import CheckCheck from 'lucide-react-native/icons/check-check';
import Reply from 'lucide-react-native/icons/reply';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance, formatTime } from '../../../lib/dates';
import NoteBox from '../../ui/NoteBox';

/** A member's reply, with the time at which it was sent or, later, marked done. */
export default function ReplyNote({ message }) {
  const today = useToday();
  const { replyText, repliedAt, replyDoneAt } = message;
  const changedAt = replyDoneAt ?? repliedAt;
  const time = `${formatDayDistance(changedAt, today)} at ${formatTime(changedAt)}`;
  return replyDoneAt ? (
    <NoteBox
      icon={CheckCheck}
      tone="success"
      label={`Done ${time}`}
      text={replyText}
    />
  ) : (
    <NoteBox icon={Reply} label={`Replied ${time}`} text={replyText} />
  );
}
