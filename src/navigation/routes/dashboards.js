import BilledEntriesScreen from '../../screens/dashboards/desk/BilledEntriesScreen';
import BookedTimesScreen from '../../screens/dashboards/desk/BookedTimesScreen';
import DebtorsScreen from '../../screens/dashboards/desk/DebtorsScreen';
import DeskSearchScreen from '../../screens/dashboards/desk/DeskSearchScreen';
import DeskTodosScreen from '../../screens/dashboards/desk/DeskTodosScreen';
import MoneyEntriesScreen from '../../screens/dashboards/desk/MoneyEntriesScreen';

export const DESK_DASHBOARD_ROUTES = {
  DeskSearch: { screen: DeskSearchScreen, title: 'Search' },
  DeskTodos: { screen: DeskTodosScreen, title: 'To do' },
  Debtors: { screen: DebtorsScreen, title: 'Who owes', permission: 'billing' },
  BilledEntries: {
    screen: BilledEntriesScreen,
    title: 'Billed',
    permission: 'billing',
  },
  MoneyEntries: {
    screen: MoneyEntriesScreen,
    title: 'Collected',
    permission: 'billing',
  },
  BookedTimes: {
    screen: BookedTimesScreen,
    title: 'Room use',
    permission: 'billing',
  },
};
