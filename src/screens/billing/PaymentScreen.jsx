import { useInvoice } from '../../api/billing/invoices';
import PaymentForm from '../../components/billing/payments/PaymentForm';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

export default function PaymentScreen({ navigation, route }) {
  const invoiceQuery = useInvoice(route.params.invoiceId);
  return (
    <Screen>
      <QueryContent
        query={invoiceQuery}
        skeleton={<Skeleton blockHeights={[sizes.thumbnail, sizes.cardForm]} />}
      >
        {invoice => (
          <PaymentForm
            invoice={invoice}
            onPaid={payment =>
              navigation.replace('Receipt', { paymentId: payment.id })
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
