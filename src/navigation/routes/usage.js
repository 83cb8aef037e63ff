import DeskMemberUsageScreen from '../../screens/usage/desk/DeskMemberUsageScreen';
import DeskUsageEntriesScreen from '../../screens/usage/desk/DeskUsageEntriesScreen';
import PlanEditorScreen from '../../screens/usage/desk/PlanEditorScreen';
import PlansScreen from '../../screens/usage/desk/PlansScreen';
import RecordUsageScreen from '../../screens/usage/desk/RecordUsageScreen';
import ServicesScreen from '../../screens/usage/ServicesScreen';
import UsageEntriesScreen from '../../screens/usage/UsageEntriesScreen';

export const USAGE_ROUTES = [
  { name: 'Services', component: ServicesScreen, title: 'Services' },
  { name: 'UsageEntries', component: UsageEntriesScreen, title: 'Usage' },
];

export const DESK_USAGE_ROUTES = [
  {
    name: 'DeskMemberUsage',
    component: DeskMemberUsageScreen,
    title: 'Services',
  },
  { name: 'RecordUsage', component: RecordUsageScreen, title: 'Record usage' },
  { name: 'Plans', component: PlansScreen, title: 'Plans' },
  { name: 'PlanEditor', component: PlanEditorScreen, title: 'New plan' },
  {
    name: 'DeskUsageEntries',
    component: DeskUsageEntriesScreen,
    title: 'Usage',
  },
];
