import { useNavigation } from '@react-navigation/native';
import { useHasPermission } from '../../../hooks/usePermissions';

/** For a screen that members and staff share. Staff with `billing` get the Desk's view of the invoice. */
export function useOpenInvoice() {
  const navigation = useNavigation();
  const routeName = useHasPermission('billing')
    ? 'DeskInvoice'
    : 'InvoiceDetail';
  return invoiceId => navigation.navigate(routeName, { invoiceId });
}
