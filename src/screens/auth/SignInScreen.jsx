import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { useGoogleSignIn, useSendCode } from '../../api/auth/sessions';
import { openPrivacyPage } from '../../components/auth/openPrivacyPage';
import SignInHero from '../../components/auth/SignInHero';
import SignOutCallout from '../../components/auth/SignOutCallout';
import ScrollContent from '../../components/layout/ScrollContent';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Divider from '../../components/ui/Divider';
import ErrorCallout from '../../components/ui/ErrorCallout';
import Footnote from '../../components/ui/Footnote';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import TextField, { EMAIL_INPUT_PROPS } from '../../components/ui/TextField';
import { useDeviceServices } from '../../contexts/deviceServices';
import { useWrite } from '../../hooks/useWrite';
import { emailSchema } from '../../lib/validation';
import { useSessionStore } from '../../stores/sessionStore';

const schema = z.object({ email: emailSchema });

export default function SignInScreen({ navigation }) {
  const isFocused = useIsFocused();
  const expiredToken = useSessionStore(session => session.expiredToken);
  const hasGoogleSignIn = Boolean(useDeviceServices().googleSignIn);
  const googleSignIn = useGoogleSignIn();
  const sendCode = useSendCode();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  const { startWrite, isPending, error } = useWrite();
  const requestCode = form.handleSubmit(({ email }) => {
    if (isPending) return;
    googleSignIn.reset();
    startWrite({
      title: 'Send me a code',
      send: () => sendCode.mutateAsync({ email }),
      onSuccess: ({ resendDelaySeconds }) =>
        navigation.navigate('CodeEntry', { email, resendDelaySeconds }),
    });
  });
  const openCodeEntry = form.handleSubmit(({ email }) =>
    navigation.navigate('CodeEntry', { email, resendDelaySeconds: 0 }),
  );

  return (
    <ScrollContent gap="gutter" hero={<SignInHero />} bounces={false}>
      {isFocused && <StatusBar style="light" />}
      {expiredToken && <SignOutCallout token={expiredToken} />}
      <ErrorCallout error={googleSignIn.error ?? error} />
      <FormProvider {...form}>
        <TextField
          name="email"
          label="E-mail"
          icon={Mail}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => requestCode()}
        />
      </FormProvider>
      <Button title="Send me a code" loading={isPending} onPress={requestCode}>
        <Icon icon={ArrowRight} color="onPrimary" />
      </Button>
      {(sendCode.isSuccess || sendCode.isError) && (
        <Button
          title="I already have a code"
          variant="text"
          compact
          onPress={openCodeEntry}
        />
      )}
      {hasGoogleSignIn && (
        <>
          <Row gap="md">
            <Column fill>
              <Divider />
            </Column>
            <Footnote>or</Footnote>
            <Column fill>
              <Divider />
            </Column>
          </Row>
          <Button
            title="Continue with Google"
            variant="outline"
            loading={googleSignIn.isPending}
            onPress={googleSignIn.mutate}
          />
        </>
      )}
      <Column>
        <Footnote icon={Lock}>Use the address reception invited.</Footnote>
        <Button
          role="link"
          title="Privacy"
          variant="text"
          compact
          onPress={openPrivacyPage}
        />
      </Column>
    </ScrollContent>
  );
}
