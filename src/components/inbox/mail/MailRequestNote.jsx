import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance, formatTime } from '../../../lib/dates';
import NoteBox from '../../ui/NoteBox';
import { MAIL_ACTIONS, describeRequest } from './mailLabels';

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
