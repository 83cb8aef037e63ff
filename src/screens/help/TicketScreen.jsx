import TicketThread from '../../components/help/TicketThread';

export default function TicketScreen({ route }) {
  return <TicketThread side="member" ticketId={route.params.ticketId} />;
}
