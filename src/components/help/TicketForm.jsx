import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { z } from 'zod/v3';
import { useAddTicketPhoto, useCreateTicket } from '../../api/help/tickets';
import { useApiForm } from '../../hooks/useApiForm';
import { runWrite } from '../../hooks/useWrite';
import { MAX_LONG_TEXT_LENGTH, buildRequiredText } from '../../lib/validation';
import FormScreen from '../layout/FormScreen';
import PhotoField from '../ui/PhotoField';
import TextField from '../ui/TextField';

const schema = z.object({
  text: buildRequiredText('Write your message', MAX_LONG_TEXT_LENGTH),
  photo: z.any(),
});

/** Opens a ticket, on the invoice line `lineId` if given. The photo is a write of its own, so its failure loses no text. */
export default function TicketForm({ lineId, children, ...textFieldProps }) {
  const navigation = useNavigation();
  const createTicket = useCreateTicket();
  const addPhoto = useAddTicketPhoto();
  const ticketIdRef = useRef(null);
  const form = useApiForm({
    schema,
    defaultValues: { text: '', photo: null },
    onSubmit: sendTicket,
    onSuccess: openTicket,
  });

  async function sendTicket({ text, photo }) {
    const { id: ticketId } = await createTicket.mutateAsync({ text, lineId });
    ticketIdRef.current = ticketId;
    if (photo)
      await runWrite({
        title: 'Send photo',
        send: () => addPhoto.mutateAsync({ ticketId, photo }),
      });
    return 'Sent to reception';
  }

  function openTicket() {
    const ticketId = ticketIdRef.current;
    // The id is unknown if the ticket came from an earlier attempt, whose response was lost.
    if (ticketId) navigation.replace('Ticket', { ticketId });
    else navigation.popTo('Tickets');
  }

  return (
    <FormScreen form={form} submitTitle="Send to reception">
      {children}
      <TextField name="text" multiline {...textFieldProps} />
      <PhotoField name="photo" label="Photo" />
    </FormScreen>
  );
}
