import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useSendCode } from '../../api/auth/sessions';
import { showErrorToast } from '../../hooks/toasts';
import { useWrite } from '../../hooks/useWrite';
import Button from '../ui/Button';
import Footnote from '../ui/Footnote';

const TICK_INTERVAL_MS = 1000;

export default function ResendCodeButton({
  email,
  initialDelaySeconds,
  onResent,
}) {
  const sendCode = useSendCode();
  const { startWrite, isPending } = useWrite();
  const delaySeconds = sendCode.data?.resendDelaySeconds ?? initialDelaySeconds;
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Counts toward a deadline, because timers stop while the user is in the mail app.
    const deadline = Date.now() + delaySeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [delaySeconds, isWaiting]);

  function handleSent({ resendDelaySeconds }) {
    setRemainingSeconds(resendDelaySeconds);
    onResent();
  }

  if (isWaiting)
    return (
      <Footnote icon={Timer}>
        Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
      </Footnote>
    );
  return (
    <Button
      title="Send a new code"
      variant="text"
      compact
      loading={isPending}
      onPress={() =>
        startWrite({
          title: 'Send a new code',
          send: () => sendCode.mutateAsync({ email }),
          successMessage: 'We sent you a new code',
          onSuccess: handleSent,
          onError: showErrorToast,
        })
      }
    />
  );
}
