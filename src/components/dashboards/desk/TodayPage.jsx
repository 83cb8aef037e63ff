import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Printer from 'lucide-react-native/icons/printer';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { combineQueries } from '../../../api/client/requestHooks';
import {
  useDeskAgenda,
  useDeskSummary,
  useDeskTodos,
} from '../../../api/dashboards/deskHub';
import { useToday } from '../../../hooks/useCenterTime';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import QueryFallback from '../../layout/QueryFallback';
import RefreshError from '../../layout/RefreshError';
import ScrollContent from '../../layout/ScrollContent';
import Button from '../../ui/Button';
import CellRow from '../../ui/CellRow';
import FigureCard from '../../ui/FigureCard';
import ShortcutGrid from '../../ui/ShortcutGrid';
import AgendaSection from './AgendaSection';
import TodoSection from './TodoSection';

const SHORTCUTS = [
  { title: 'Walk-in', icon: UserRoundCheck, routeName: 'WalkIn' },
  { title: 'Book', icon: CalendarPlus, routeName: 'DeskBookings' },
  { title: 'Usage', icon: Printer, routeName: 'RecordUsage' },
  { title: 'Announce', icon: Megaphone, routeName: 'DeskAnnouncements' },
];
const FIGURES = [
  { label: 'Mail', field: 'waitingMailCount', routeName: 'DeskMailNotices' },
  { label: 'Calls', field: 'callCount', routeName: 'DeskPhoneMessages' },
  { label: 'Guests', field: 'guestCount', routeName: 'DeskGuests' },
  { label: 'Bookings', field: 'bookingCount', routeName: 'DeskBookings' },
];

/** The actions and the figures' lists stay reachable while the queries load or fail. */
export default function TodayPage() {
  const navigation = useNavigation();
  const summaryQuery = useDeskSummary();
  const todosQuery = useDeskTodos();
  const agendaQuery = useDeskAgenda(useToday());
  const pageQuery = combineQueries([summaryQuery, todosQuery, agendaQuery]);
  const refreshControl = useRefreshControl(pageQuery.refetch);
  return (
    <ScrollContent refreshControl={refreshControl}>
      <CellRow>
        <Button
          title="Log call"
          icon={PhoneIncoming}
          requiresConnection
          onPress={() => navigation.navigate('LogPhoneMessage')}
        />
        <Button
          title="Log mail"
          icon={PackagePlus}
          requiresConnection
          onPress={() => navigation.navigate('LogMail')}
        />
      </CellRow>
      <ShortcutGrid shortcuts={SHORTCUTS} />
      <FigureCard
        figures={FIGURES.map(({ label, field, routeName }) => ({
          label,
          value: summaryQuery.data?.[field] ?? '–',
          onPress: () => navigation.navigate(routeName),
        }))}
      />
      {todosQuery.data ? (
        <>
          <RefreshError query={pageQuery} />
          <TodoSection page={todosQuery.data} />
          {agendaQuery.data && <AgendaSection agenda={agendaQuery.data} />}
        </>
      ) : (
        <QueryFallback query={pageQuery} />
      )}
    </ScrollContent>
  );
}
