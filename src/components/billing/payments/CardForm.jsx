import { useRef, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useCardForm } from '../../../api/billing/payments';
import { REQUEST_TIMEOUT_MS, getApiUrl } from '../../../api/client/httpClient';
import { useDeviceServices } from '../../../contexts/deviceServices';
import { useTimeout } from '../../../hooks/useTimeout';
import { sizes } from '../../../theme/metrics';
import QueryFallback from '../../layout/QueryFallback';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ErrorCallout from '../../ui/ErrorCallout';
import Skeleton from '../../ui/Skeleton';
import { parseCardFormMessage } from './cardFormMessages';
import { openPaymentLink } from './openPaymentLink';

/**
 * The payment gateway's card fields under the app's own button. Calls `onSubmit` with `cardToken` and
 * the `amount` at the time of the tap, which can be minutes earlier if the page runs a challenge.
 */
export default function CardForm({
  invoiceId,
  amount,
  buttonTitle,
  isCharging,
  disabled,
  onSubmit,
}) {
  const { CardFormView } = useDeviceServices();
  const formQuery = useCardForm(invoiceId);
  const viewRef = useRef(null);
  const [reloadCount, setReloadCount] = useState(0);
  const [height, setHeight] = useState(sizes.cardForm);
  const [tokenRequest, setTokenRequest] = useState(null);
  const [error, setError] = useState(null);

  useTimeout(tokenRequest?.hasTimeout, REQUEST_TIMEOUT_MS, () =>
    failTokenRequest('timeout'),
  );

  function requestToken() {
    // React Native's Keyboard.dismiss closes only the keyboard of a TextInput.
    KeyboardController.dismiss();
    setError(null);
    setTokenRequest({ amount, hasTimeout: true });
    viewRef.current.submitCard();
  }

  function failTokenRequest(code) {
    setTokenRequest(null);
    setError({ code });
  }

  function reloadPage() {
    setReloadCount(reloadCount + 1);
    failTokenRequest('card_form_reloaded');
  }

  function handleMessage(data) {
    const message = parseCardFormMessage(data);
    if (message?.type === 'resize') setHeight(message.height);
    // Only a tap on the button starts a charge.
    else if (message && tokenRequest) handleTokenResponse(message);
  }

  function handleTokenResponse({ type, token }) {
    setTokenRequest(
      type === 'challenge' ? { ...tokenRequest, hasTimeout: false } : null,
    );
    if (type === 'token')
      onSubmit({ amount: tokenRequest.amount, cardToken: token });
  }

  if (!formQuery.data)
    return (
      <QueryFallback
        query={formQuery}
        skeleton={<Skeleton blockHeights={[sizes.cardForm]} />}
      />
    );
  return (
    <Card>
      <Column gap="field">
        <CardFormView
          key={reloadCount}
          ref={viewRef}
          html={formQuery.data.html}
          baseUrl={getApiUrl()}
          height={height}
          onMessage={handleMessage}
          onOpenUrl={openPaymentLink}
          onTerminate={reloadPage}
        />
        <ErrorCallout error={error} />
        <Button
          title={buttonTitle}
          loading={tokenRequest !== null || isCharging}
          disabled={disabled}
          requiresConnection
          onPress={requestToken}
        />
      </Column>
    </Card>
  );
}
