import { useRef, useState } from 'react';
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

/** The payment gateway's card fields under the app's own button. Calls `onToken` with the card token. */
export default function CardForm({
  invoiceId,
  buttonTitle,
  isCharging,
  disabled,
  onToken,
}) {
  const { CardFormView } = useDeviceServices();
  const formQuery = useCardForm(invoiceId);
  const viewRef = useRef(null);
  const [height, setHeight] = useState(sizes.cardForm);
  const [tokenStatus, setTokenStatus] = useState('idle');

  useTimeout(tokenStatus === 'requested', REQUEST_TIMEOUT_MS, () =>
    setTokenStatus('timedOut'),
  );

  function requestToken() {
    setTokenStatus('requested');
    viewRef.current.submitCard();
  }

  function handleMessage(data) {
    const message = JSON.parse(data);
    if (message.type === 'resize') setHeight(message.height);
    if (message.type === 'invalid') setTokenStatus('idle');
    // Only a tap on the button starts a charge.
    if (message.type === 'token' && tokenStatus === 'requested') {
      onToken(message.token);
      setTokenStatus('idle');
    }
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
          ref={viewRef}
          html={formQuery.data.html}
          baseUrl={getApiUrl()}
          height={height}
          onMessage={handleMessage}
        />
        <ErrorCallout
          error={tokenStatus === 'timedOut' && { code: 'timeout' }}
        />
        <Button
          title={buttonTitle}
          loading={tokenStatus === 'requested' || isCharging}
          disabled={disabled}
          requiresConnection
          onPress={requestToken}
        />
      </Column>
    </Card>
  );
}
