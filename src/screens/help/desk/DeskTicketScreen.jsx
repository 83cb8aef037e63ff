import TicketThread from '../../../components/help/TicketThread';

export default function DeskTicketScreen({ route }) {
  return <TicketThread side="desk" ticketId={route.params.ticketId} />;
}
