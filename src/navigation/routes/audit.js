import ActivityScreen from '../../screens/audit/desk/ActivityScreen';
import HistoryScreen from '../../screens/audit/desk/HistoryScreen';

export const DESK_AUDIT_ROUTES = {
  Activity: { screen: ActivityScreen, title: 'Activity', permission: 'admin' },
  History: { screen: HistoryScreen, title: 'History' },
};
