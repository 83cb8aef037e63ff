import { useState } from 'react';
import { z } from 'zod/v3';
import {
  useCompleteMailRequest,
  useDeskMailNotice,
} from '../../../api/inbox/deskMailNotices';
import MailRequestNote from '../../../components/inbox/mail/MailRequestNote';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { getFirstName } from '../../../lib/text';
import { buildOptionalText } from '../../../lib/validation';

const schema = z.object({ trackingNumber: buildOptionalText() });

export default function MarkForwardedScreen({ route }) {
  return (
    <QueryScreen query={useDeskMailNotice(route.params.noticeId)}>
      {notice => <MarkForwardedForm initialNotice={notice} />}
    </QueryScreen>
  );
}

function MarkForwardedForm({ initialNotice }) {
  // Staff address the parcel from this copy. The server refuses it if the request changes meanwhile.
  const [notice] = useState(initialNotice);
  const completeRequest = useCompleteMailRequest(notice.id);
  const form = useApiForm({
    schema,
    defaultValues: { trackingNumber: '' },
    onSubmit: markForwarded,
  });

  async function markForwarded({ trackingNumber }) {
    await completeRequest.mutateAsync({
      action: 'forward',
      forwardAddress: notice.forwardAddress,
      trackingNumber,
    });
    return 'Marked as forwarded';
  }

  return (
    <FormScreen
      form={form}
      submitTitle={`Save and notify ${getFirstName(notice.member.name)}`}
    >
      <MailRequestNote notice={notice} />
      <TextField
        name="trackingNumber"
        label="Tracking number"
        optional
        hint="Leave it empty for untracked post."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
