import { z } from 'zod/v3';
import {
  useCreateMailRequest,
  useLastForwardAddress,
  useMailNotice,
} from '../../api/inbox/mailNotices';
import ForwardAddressField from '../../components/inbox/mail/ForwardAddressField';
import {
  MAIL_TYPES,
  describeSender,
  getMailTone,
} from '../../components/inbox/mail/mailLabels';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import NoteBox from '../../components/ui/NoteBox';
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
        tone={getMailTone(notice)}
        text={describeSender(notice)}
      />
      <ForwardAddressField />
    </FormScreen>
  );
}
