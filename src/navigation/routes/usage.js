import DeskMemberUsageScreen from '../../screens/usage/desk/DeskMemberUsageScreen';
import DeskUsageEntriesScreen from '../../screens/usage/desk/DeskUsageEntriesScreen';
import PlanEditorScreen from '../../screens/usage/desk/PlanEditorScreen';
import PlansScreen from '../../screens/usage/desk/PlansScreen';
import RecordUsageScreen from '../../screens/usage/desk/RecordUsageScreen';
import ServicesScreen from '../../screens/usage/ServicesScreen';
import UsageEntriesScreen from '../../screens/usage/UsageEntriesScreen';

export const USAGE_ROUTES = {
  Services: { screen: ServicesScreen, title: 'Services' },
  UsageEntries: { screen: UsageEntriesScreen, title: 'Usage' },
};

export const DESK_USAGE_ROUTES = {
  DeskMemberUsage: { screen: DeskMemberUsageScreen, title: 'Services' },
  RecordUsage: { screen: RecordUsageScreen, title: 'Record usage' },
  Plans: { screen: PlansScreen, title: 'Plans', permission: 'billing' },
  PlanEditor: {
    screen: PlanEditorScreen,
    title: 'New plan',
    permission: 'billing',
  },
  DeskUsageEntries: { screen: DeskUsageEntriesScreen, title: 'Usage' },
};
