import { StyleSheet } from 'react-native';
import { useMovement } from '../../api/billing/moneyMovements';
import { usePayment } from '../../api/billing/payments';
import DownloadPdfButton from '../../components/billing/invoices/DownloadPdfButton';
import Receipt from '../../components/billing/movements/Receipt';
import ReceiptMenu from '../../components/billing/movements/ReceiptMenu';
import { getPaymentOutcome } from '../../components/billing/payments/paymentLabels';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

/** Takes a `movementId`, or the `paymentId` of one of the movement's payments. */
export default function ReceiptScreen({ navigation, route }) {
  const paymentQuery = usePayment(route.params.paymentId);
  const movementId = route.params.movementId ?? paymentQuery.data?.movementId;
  const movementQuery = useMovement(movementId);
  const movement = movementQuery.data;
  const buttons = (
    <Row gap="md" wrap>
      {movement && <DownloadPdfButton document={movement} />}
      <Button
        title="Done"
        style={styles.doneButton}
        onPress={navigation.goBack}
      />
    </Row>
  );
  return (
    <Screen footer={buttons}>
      <QueryContent
        query={movementId ? movementQuery : paymentQuery}
        skeleton={<Skeleton blockHeights={[sizes.summaryCard]} rowCount={3} />}
      >
        {() =>
          movement ? (
            <Receipt movement={movement} />
          ) : (
            <MissingReceipt payment={paymentQuery.data} />
          )
        }
      </QueryContent>
      {movement && <ReceiptMenu movement={movement} />}
    </Screen>
  );
}

function MissingReceipt({ payment }) {
  const { label, tone, icon } = getPaymentOutcome(payment);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={`Payment ${label}`}
      message="There's a receipt only once money has arrived."
    />
  );
}

const styles = StyleSheet.create({ doneButton: { flexGrow: 1 } });
