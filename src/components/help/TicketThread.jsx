import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import {
  useMarkTicketRead,
  useTicket,
  useTicketMessages,
} from '../../api/help/tickets';
import { useToday } from '../../hooks/useCenterTime';
import { useMarkReadOnOpen } from '../../hooks/useMarkReadOnOpen';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { buildThreadRows } from '../../lib/threadRows';
import { spacing } from '../../theme/metrics';
import HeaderAction from '../layout/HeaderAction';
import QueryScreen from '../layout/QueryScreen';
import Screen from '../layout/Screen';
import MessageList from '../threads/MessageList';
import ThreadLayout from '../threads/ThreadLayout';
import Badge from '../ui/Badge';
import Footnote from '../ui/Footnote';
import DeskTicketActions from './DeskTicketActions';
import TicketComposer from './TicketComposer';
import TicketDetails from './TicketDetails';
import TicketMessageRow from './TicketMessageRow';

const STATUS_BADGES = {
  open: { label: 'Open', tone: 'info' },
  resolved: { label: 'Resolved', tone: 'success' },
};

/** The screen of one ticket, as `side` sees it. */
export default function TicketThread({ side, ticketId }) {
  const ticketQuery = useTicket(side, ticketId);
  const messagesQuery = useTicketMessages(side, ticketId);
  const ticket = ticketQuery.data;
  useScreenTitle(ticket?.charge && 'Billing question');

  if (!ticket) return <QueryScreen query={ticketQuery} />;
  if (!messagesQuery.data) return <QueryScreen query={messagesQuery} />;
  return (
    <Screen>
      <LoadedThread side={side} ticket={ticket} messagesQuery={messagesQuery} />
    </Screen>
  );
}

function LoadedThread({ side, ticket, messagesQuery }) {
  const today = useToday();
  const messages = [...messagesQuery.data.items].reverse();
  const lastSequence = messages.at(-1).sequence;
  const rows = buildThreadRows(messages, {
    isOwnMessage: message => message.side === side,
    today,
  });
  const markRead = useMarkTicketRead(side, ticket.id);
  useMarkReadOnOpen({ id: lastSequence, read: ticket.read }, markRead.mutate);

  const footer = (
    <>
      {side === 'desk' && ticket.status === 'open' && (
        <DeskTicketActions ticket={ticket} lastSequence={lastSequence} />
      )}
      {ticket.canMemberRead ? (
        <TicketComposer side={side} ticket={ticket} />
      ) : (
        <Footnote>
          {getErrorMessage({ code: 'ticket_member_unavailable' })}
        </Footnote>
      )}
    </>
  );

  return (
    <ThreadLayout footer={footer}>
      <HeaderAction>
        <View style={styles.status}>
          <Badge {...STATUS_BADGES[ticket.status]} />
        </View>
      </HeaderAction>
      <MessageList
        query={messagesQuery}
        rows={rows}
        getRowKey={row => row.message.id}
        renderRow={row => (
          <TicketMessageRow row={row} charge={ticket.charge} today={today} />
        )}
        header={<TicketDetails side={side} ticket={ticket} />}
      />
    </ThreadLayout>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: spacing.md } });
