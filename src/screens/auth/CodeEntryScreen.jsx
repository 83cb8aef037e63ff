import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useVerifyCode } from '../../api/auth/sessions';
import CodeField, { CODE_LENGTH } from '../../components/auth/CodeField';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import ScrollContent from '../../components/layout/ScrollContent';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ErrorCallout from '../../components/ui/ErrorCallout';
import IconHeading from '../../components/ui/IconHeading';
import Text from '../../components/ui/Text';
import { useWrite } from '../../hooks/useWrite';

function isCodeRefused(error) {
  return error?.fieldErrors.length > 0;
}

export default function CodeEntryScreen({ route }) {
  const { email, resendDelaySeconds } = route.params;
  const verifyCode = useVerifyCode();
  const { startWrite, isPending, error, setError } = useWrite();
  const [code, setCode] = useState('');

  function submitCode(enteredCode) {
    startWrite({
      title: 'Sign in',
      send: () => verifyCode.mutateAsync({ email, code: enteredCode }),
      onError: handleError,
    });
  }

  function handleError(verifyError) {
    setError(verifyError);
    if (isCodeRefused(verifyError)) setCode('');
  }

  function resetCode() {
    setCode('');
    setError(null);
  }

  function handleCodeChange(nextCode) {
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else setError(null);
  }

  return (
    <ScrollContent>
      <IconHeading
        icon={MailCheck}
        title="Check your e-mail"
        titleVariant="title"
        message={
          <>
            {'Enter the 6-digit code we sent to\n'}
            <Text weight="semibold">{email}</Text>
          </>
        }
      />
      <Card>
        <Column gap="gutter">
          <CodeField
            code={code}
            hasError={isCodeRefused(error)}
            onChange={handleCodeChange}
          />
          <ErrorCallout error={error} />
          <Button
            title="Sign in"
            disabled={code.length < CODE_LENGTH}
            loading={isPending}
            onPress={() => submitCode(code)}
          />
          <ResendCodeButton
            email={email}
            initialDelaySeconds={resendDelaySeconds}
            onResent={resetCode}
          />
        </Column>
      </Card>
    </ScrollContent>
  );
}
