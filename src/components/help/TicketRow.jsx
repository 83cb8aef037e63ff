import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../lib/text';
import ThreadPreviewRow from '../threads/ThreadPreviewRow';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';

function formatPreview({ lastMessage, invoiceNumber, status }) {
  const { sequence, side, text, photoUrl } = lastMessage;
  const isRowTitle = sequence === 1 && !invoiceNumber;
  if (isRowTitle)
    return status === 'open' ? 'No reply yet' : 'Resolved by reception';
  const content = text ?? (photoUrl ? 'Photo' : 'Credit note');
  return side === 'desk' ? `Reception: ${content}` : content;
}

export default function TicketRow({ side, ticket }) {
  const navigation = useNavigation();
  const { id: ticketId, member, invoiceNumber, lineDescription } = ticket;
  const isDesk = side === 'desk';
  return (
    <ThreadPreviewRow
      leading={isDesk && <Avatar member={member} />}
      title={joinDetails(invoiceNumber, lineDescription) || ticket.text}
      titleLineCount={2}
      subtitle={isDesk && joinDetails(member.name, member.company)}
      preview={formatPreview(ticket)}
      sentAt={ticket.lastMessage.sentAt}
      unreadLabel={!ticket.read && 'Unread'}
      unreadBadge={<Badge label="New" tone="primary" />}
      onPress={() =>
        navigation.navigate(isDesk ? 'DeskTicket' : 'Ticket', { ticketId })
      }
    />
  );
}
