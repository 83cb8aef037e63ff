import TicketForm from '../../components/help/TicketForm';

export default function NewTicketScreen() {
  return (
    <TicketForm
      label="What do you need?"
      hint="Everyone at reception can see this and reply."
      autoFocus
    />
  );
}
