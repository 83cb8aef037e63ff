import { useIsFocused } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  useCancelPayment,
  usePendingPayment,
} from '../../../api/billing/payments';
import { useDeviceServices } from '../../../contexts/deviceServices';
import { createStyleHook } from '../../../theme';
import { sizes } from '../../../theme/metrics';
import Footer from '../../layout/Footer';
import QueryFallback from '../../layout/QueryFallback';
import ScrollContent from '../../layout/ScrollContent';
import EmptyState from '../../ui/EmptyState';
import Footnote from '../../ui/Footnote';
import MutationButton from '../../ui/MutationButton';
import Skeleton from '../../ui/Skeleton';
import { openPaymentLink } from './openPaymentLink';

const CLOSED_PAGE_STATES = {
  returned: {
    icon: Landmark,
    title: 'Waiting for your bank',
    message:
      "The result shows here as soon as it answers. If you didn't finish, go back to its page.",
  },
  failed: {
    icon: CloudAlert,
    tone: 'error',
    title: "Your bank's page stopped working",
    message: 'The payment is still waiting for your confirmation.',
  },
};

/** Covers its parent with the bank's confirmation page, and calls `onSettled` with the server's result. */
export default function PaymentAction({ paymentId, onSettled }) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const [pageStatus, setPageStatus] = useState('open');
  const paymentQuery = usePendingPayment(paymentId, {
    shouldAskGateway: pageStatus !== 'open',
  });
  const cancelPayment = useCancelPayment();
  const payment = paymentQuery.data;
  const hasAction = Boolean(payment?.actionUrl);
  useSettledEvent(payment, onSettled);

  const { refetch } = paymentQuery;
  useEffect(() => {
    if (pageStatus !== 'open') refetch();
  }, [pageStatus, refetch]);

  function renderPlaceholder() {
    if (!payment)
      return (
        <QueryFallback
          query={paymentQuery}
          skeleton={<Skeleton blockHeights={[sizes.cardForm]} />}
        />
      );
    if (!hasAction)
      return (
        <EmptyState
          {...CLOSED_PAGE_STATES.returned}
          message="There's no need to pay again. We'll tell you as soon as it answers."
        />
      );
    return (
      <EmptyState
        {...CLOSED_PAGE_STATES[pageStatus]}
        action={{
          title: "Open the bank's page",
          onPress: () => setPageStatus('open'),
        }}
      />
    );
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { paddingBottom: keyboardHeight },
      ]}
    >
      {hasAction && pageStatus === 'open' ? (
        <BankPage payment={payment} onClose={setPageStatus} />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
      {hasAction && keyboardHeight === 0 && (
        <Footer>
          <Footnote icon={Lock}>Your bank asks you to confirm.</Footnote>
          <MutationButton
            title="Cancel payment"
            variant="outline"
            mutation={cancelPayment}
            variables={paymentId}
          />
        </Footer>
      )}
    </View>
  );
}

/** Waits for the screen's focus, because `onSettled` can navigate. */
function useSettledEvent(payment, onSettled) {
  const isFocused = useIsFocused();
  const isSettled = Boolean(payment) && payment.status !== 'pending';
  const handleSettled = useEffectEvent(() => onSettled(payment));
  useEffect(() => {
    if (isSettled && isFocused) handleSettled();
  }, [isSettled, isFocused]);
}

function BankPage({ payment, onClose }) {
  const { PaymentActionView } = useDeviceServices();
  // A provider can sign a new URL for each lookup, which would restart the page.
  const [actionUrl] = useState(payment.actionUrl);
  return (
    <PaymentActionView
      actionUrl={actionUrl}
      returnUrl={payment.returnUrl}
      onReturn={() => onClose('returned')}
      onFailure={() => onClose('failed')}
      onOpenUrl={openPaymentLink}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { backgroundColor: colors.background },
}));
