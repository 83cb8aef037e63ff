import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useTickets } from '../../api/help/tickets';
import TicketRow from '../../components/help/TicketRow';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import { capitalizeText } from '../../lib/text';

export default function TicketsScreen({ navigation }) {
  return (
    <Screen
      footer={
        <Button
          title="Ask for help"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <QueryList
        query={useTickets()}
        getSectionTitle={ticket => capitalizeText(ticket.status)}
        renderItem={ticket => <TicketRow side="member" ticket={ticket} />}
        emptyState={
          <EmptyState
            icon={LifeBuoy}
            title="How can we help?"
            message="Ask a question or report a problem. Whoever is at reception will answer here."
          />
        }
      />
    </Screen>
  );
}
