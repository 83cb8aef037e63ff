import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useDeskTickets } from '../../../api/help/tickets';
import TicketRow from '../../../components/help/TicketRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import SegmentedControl from '../../../components/ui/SegmentedControl';

export default function DeskTicketsScreen() {
  const [status, setStatus] = useState('open');
  const ticketsQuery = useDeskTickets(status);
  const statusOptions = [
    { value: 'open', label: 'Open', count: ticketsQuery.data?.openCount },
    { value: 'resolved', label: 'Resolved' },
  ];
  return (
    <Screen
      header={
        <SegmentedControl
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        key={status}
        query={ticketsQuery}
        renderItem={ticket => <TicketRow side="desk" ticket={ticket} />}
        emptyState={
          <EmptyState
            icon={LifeBuoy}
            title={`No ${status} requests`}
            message="What members ask or report through Help appears here."
          />
        }
      />
    </Screen>
  );
}
