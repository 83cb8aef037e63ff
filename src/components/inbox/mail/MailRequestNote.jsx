import { useToday } from '../../hooks/useCenterTime';
import { formatDayDistance, formatTime } from '../../lib/dates';
import { describeRequest, MAIL_ACTIONS } from './mailLabels';
import NoteBox from './NoteBox';

export default function MailRequestNote({ notice }) {
  const today = useToday();
  const { requestedAction, requestedAt, forwardAddress } = notice;
  return (
    <NoteBox
      icon={MAIL_ACTIONS[requestedAction].icon}
      label={`${describeRequest(notice)} ${formatDayDistance(requestedAt, today)} at ${formatTime(requestedAt)}`}
      text={forwardAddress}
    />
  );
}
