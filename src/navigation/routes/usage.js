import ServicesScreen from '../../screens/billing/ServicesScreen';
import UsageEntriesScreen from '../../screens/billing/UsageEntriesScreen';
import BillingRunScreen from '../../screens/desk/BillingRunScreen';
import NewInvoiceScreen from '../../screens/desk/NewInvoiceScreen';
import PlanEditorScreen from '../../screens/desk/PlanEditorScreen';
import PlansScreen from '../../screens/desk/PlansScreen';
import RecordUsageScreen from '../../screens/desk/RecordUsageScreen';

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
