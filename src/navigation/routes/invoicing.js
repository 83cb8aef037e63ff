import ServicesScreen from '../../screens/billing/ServicesScreen';
import NewInvoiceScreen from '../../screens/desk/NewInvoiceScreen';

export const INVOICING_ROUTES = [
  { name: 'Services', component: ServicesScreen, title: 'Services' },
  {
    name: 'NewInvoice',
    component: NewInvoiceScreen,
    title: 'New invoice',
    staffOnly: true,
  },
];
