import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDeletePhoneMessage } from '../../../api/inbox/deskPhoneMessages';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import DetailRow from '../../ui/DetailRow';
import MutationDialog from '../../ui/MutationDialog';
import PhoneMessageCard from './PhoneMessageCard';
import ReplyNote from './ReplyNote';

/** A logged call in full, with the staff's corrections. Open while mounted. */
export default function DeskPhoneMessageSheet({ message, onClose }) {
  const navigation = useNavigation();
  const deleteMessage = useDeletePhoneMessage();
  const [isDeleting, setIsDeleting] = useState(false);

  function openEditor() {
    onClose();
    navigation.navigate('EditPhoneMessage', { messageId: message.id });
  }

  if (isDeleting) {
    return (
      <MutationDialog
        title="Delete this message?"
        message={`It also leaves the Inbox of ${message.member.name}.`}
        confirmTitle="Delete message"
        mutation={deleteMessage}
        variables={message.id}
        successMessage="Message deleted"
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Phone message" visible onClose={onClose}>
      <PhoneMessageCard message={message}>
        <DetailRow label="For" value={message.member.name} />
        <DetailRow label="Caller" value={message.callerName} />
      </PhoneMessageCard>
      {message.replyText && <ReplyNote message={message} />}
      <Button
        title="Edit or reassign"
        variant="tonal"
        requiresConnection
        onPress={openEditor}
      />
      <Button
        title="Delete"
        variant="danger"
        requiresConnection
        onPress={() => setIsDeleting(true)}
      />
    </BottomSheet>
  );
}
