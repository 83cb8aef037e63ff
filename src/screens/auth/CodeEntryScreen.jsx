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

export default function CodeEntryScreen({ route }) {
  const { email, resendDelaySeconds } = route.params;
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  function handleCodeChange(nextCode) {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH)
      verifyCode.mutate({ email, code: nextCode });
    else verifyCode.reset();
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
            hasError={verifyCode.error?.fieldErrors.length > 0}
            onChange={handleCodeChange}
          />
          <ErrorCallout error={verifyCode.error} />
          <Button
            title="Sign in"
            disabled={code.length < CODE_LENGTH}
            loading={verifyCode.isPending}
            onPress={() => verifyCode.mutate({ email, code })}
          />
          <ResendCodeButton
            email={email}
            delaySeconds={resendDelaySeconds}
            onResent={() => handleCodeChange('')}
          />
        </Column>
      </Card>
    </ScrollContent>
  );
}
