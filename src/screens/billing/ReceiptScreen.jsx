import { useInvoice } from '../../api/billing/invoices';
import { usePayment } from '../../api/billing/payments';
import { useHome } from '../../api/dashboards/home';
import DownloadPdfButton from '../../components/billing/invoices/DownloadPdfButton';
import {
  PAYMENT_METHODS,
  formatPaymentDate,
  getPaymentOutcome,
} from '../../components/billing/payments/paymentLabels';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Amount from '../../components/ui/Amount';
import Button from '../../components/ui/Button';
import DetailRow from '../../components/ui/DetailRow';
import IconHeading from '../../components/ui/IconHeading';
import RowGroup from '../../components/ui/RowGroup';
import Text from '../../components/ui/Text';
import { formatDate } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

export default function ReceiptScreen({ navigation, route }) {
  const paymentQuery = usePayment(route.params.paymentId);
  const invoice = useInvoice(paymentQuery.data?.invoiceId).data;
  return (
    <Screen
      footer={
        <>
          {invoice && <DownloadPdfButton invoice={invoice} />}
          <Button title="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <QueryContent query={paymentQuery}>
        {payment => <Receipt payment={payment} invoice={invoice} />}
      </QueryContent>
    </Screen>
  );
}

function describeOutcome({ status, reversedAt }) {
  if (reversedAt) return `Reception reversed it on ${formatDate(reversedAt)}.`;
  if (status === 'pending') return "There's no need to pay again.";
  return status === 'failed'
    ? "You weren't charged."
    : 'We e-mailed you a copy.';
}

function Receipt({ payment, invoice }) {
  const { balance } = useHome().data;
  const { label, tone, icon } = getPaymentOutcome(payment);
  return (
    <>
      <IconHeading icon={icon} tone={tone} filled title={`Payment ${label}`}>
        <Amount
          amount={payment.amount}
          currency={payment.currency}
          align="center"
        />
        <Text color="textMuted" align="center">
          {describeOutcome(payment)}
        </Text>
      </IconHeading>
      <RowGroup>
        {invoice && <DetailRow label="Invoice" value={invoice.number} />}
        <DetailRow label="Date" value={formatPaymentDate(payment)} />
        <DetailRow
          label="Method"
          value={PAYMENT_METHODS[payment.method].label}
        />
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
