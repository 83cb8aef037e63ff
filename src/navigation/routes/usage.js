import BillingRunScreen from '../../screens/billing/desk/BillingRunScreen';
import NewInvoiceScreen from '../../screens/billing/desk/NewInvoiceScreen';
import PlanEditorScreen from '../../screens/usage/desk/PlanEditorScreen';
import PlansScreen from '../../screens/usage/desk/PlansScreen';
import RecordUsageScreen from '../../screens/usage/desk/RecordUsageScreen';
import ServicesScreen from '../../screens/usage/ServicesScreen';
import UsageEntriesScreen from '../../screens/usage/UsageEntriesScreen';

const STAFF_ROUTES = [
  { name: 'DeskMemberUsage', component: ServicesScreen, title: 'Services' },
  { name: 'RecordUsage', component: RecordUsageScreen, title: 'Record usage' },
  { name: 'NewInvoice', component: NewInvoiceScreen, title: 'New invoice' },
  { name: 'BillingRun', component: BillingRunScreen, title: 'Bill the month' },
  { name: 'Plans', component: PlansScreen, title: 'Plans' },
  { name: 'PlanEditor', component: PlanEditorScreen, title: 'New plan' },
];

export const INVOICING_ROUTES = [
  { name: 'Services', component: ServicesScreen, title: 'Services' },
  { name: 'UsageEntries', component: UsageEntriesScreen, title: 'Usage' },
  ...STAFF_ROUTES.map(route => ({ ...route, staffOnly: true })),
];
