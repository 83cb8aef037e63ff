import { z } from 'zod/v3';
import {
  useCreateMailRequest,
  useLastForwardAddress,
  useMailNotice,
} from '../../api/inbox/mailNotices';
import {
  MAIL_TYPES,
  describeSender,
} from '../../components/inbox/mail/mailLabels';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import NoteBox from '../../components/ui/NoteBox';
import TextField from '../../components/ui/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { MAX_LONG_TEXT_LENGTH, buildRequiredText } from '../../lib/validation';

const schema = z.object({
  forwardAddress: buildRequiredText('Enter the address', MAX_LONG_TEXT_LENGTH),
});

export default function ForwardMailScreen({ route }) {
  const noticeQuery = useMailNotice(route.params.noticeId);
  const addressQuery = useLastForwardAddress();
  if (!noticeQuery.data) return <QueryScreen query={noticeQuery} />;
  if (!addressQuery.data) return <QueryScreen query={addressQuery} />;
  return (
    <ForwardMailForm
      notice={noticeQuery.data}
      previousAddress={addressQuery.data.forwardAddress ?? ''}
    />
  );
}

function ForwardMailForm({ notice, previousAddress }) {
  const createRequest = useCreateMailRequest(notice.id);
  const form = useApiForm({
    schema,
    defaultValues: { forwardAddress: previousAddress },
    onSubmit: requestForwarding,
  });

  async function requestForwarding({ forwardAddress }) {
    await createRequest.mutateAsync({ action: 'forward', forwardAddress });
    return 'Request sent to reception';
  }

  return (
    <FormScreen form={form} submitTitle="Ask to forward">
      <NoteBox
        {...MAIL_TYPES[notice.type]}
        tone="warning"
        text={describeSender(notice)}
      />
      <TextField
        name="forwardAddress"
        label="Address"
        placeholder="Street, city, postal code and country"
        hint="We'll tell you when it's on its way, with the tracking number if there is one."
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
      />
    </FormScreen>
  );
}
