import Check from 'lucide-react-native/icons/check';
import { useHome } from '../../api/home';
import { useInvoice } from '../../api/invoices';
import { usePayment } from '../../api/payments';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Amount from '../../components/ui/Amount';
import Button from '../../components/ui/Button';
import DetailRow from '../../components/ui/DetailRow';
import IconHeading from '../../components/ui/IconHeading';
import RowGroup from '../../components/ui/RowGroup';
import { formatDateTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

export default function ReceiptScreen({ navigation, route }) {
  const paymentQuery = usePayment(route.params.paymentId);
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <QueryContent query={paymentQuery}>
        {payment => <Receipt payment={payment} />}
      </QueryContent>
    </Screen>
  );
}

function Receipt({ payment }) {
  const invoice = useInvoice(payment.invoiceId).data;
  const { balance } = useHome().data;
  return (
    <>
      <IconHeading icon={Check} tone="success" filled title="Payment received">
        <Amount
          amount={payment.amount}
          currency={payment.currency}
          align="center"
        />
      </IconHeading>
      <RowGroup>
        {invoice && <DetailRow label="Invoice" value={invoice.number} />}
        <DetailRow label="Paid" value={formatDateTime(payment.settledAt)} />
        <DetailRow label="Method" value="Card" />
        {payment.providerPaymentId && (
          <DetailRow label="Reference" value={payment.providerPaymentId} />
        )}
        <DetailRow
          label="Balance now"
          value={formatMoney(balance, payment.currency)}
        />
      </RowGroup>
    </>
  );
}
