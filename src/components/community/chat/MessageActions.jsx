import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDeleteMessage } from '../../../api/community/chat';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import MutationDialog from '../../ui/MutationDialog';
import MessageQuote from './MessageQuote';
import ReportForm from './ReportForm';

const DELETE_ACTION = { step: 'delete', title: 'Delete message', icon: Trash2 };
const REPORT_ACTION = { step: 'report', title: 'Report message', icon: Flag };

/** Open while mounted. An own message can be deleted, and a received one reported. */
export default function MessageActions({ message, isOwn, onClose }) {
  const [step, setStep] = useState('menu');
  const deleteMessage = useDeleteMessage();
  const action = isOwn ? DELETE_ACTION : REPORT_ACTION;

  if (step === 'delete') {
    return (
      <MutationDialog
        title="Delete this message?"
        message="It will be removed for both of you. If they report it within 7 days, reception can still read it."
        mutation={deleteMessage}
        variables={message.id}
        confirmTitle="Delete for both"
        closeTitle="Keep message"
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={step === 'report' ? 'Report to reception' : 'Message'}
      visible
      onClose={onClose}
    >
      {message.text && <MessageQuote text={message.text} />}
      {step === 'report' ? (
        <ReportForm messageId={message.id} onReported={onClose} />
      ) : (
        <Button
          title={action.title}
          icon={action.icon}
          variant="danger"
          requiresConnection
          onPress={() => setStep(action.step)}
        />
      )}
    </BottomSheet>
  );
}
