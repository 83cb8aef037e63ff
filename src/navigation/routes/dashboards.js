import DeskSearchScreen from '../../screens/dashboards/desk/DeskSearchScreen';
import DeskTodosScreen from '../../screens/dashboards/desk/DeskTodosScreen';

export const DESK_DASHBOARD_ROUTES = {
  DeskSearch: { screen: DeskSearchScreen, title: 'Search' },
  DeskTodos: { screen: DeskTodosScreen, title: 'To do' },
};
