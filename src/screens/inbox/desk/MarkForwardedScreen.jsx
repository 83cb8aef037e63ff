import { useState } from 'react';
import {
  useCompleteMailRequest,
  useDeskMailNotice,
} from '../../../api/inbox/deskMailNotices';
import MailRequestNote from '../../../components/inbox/mail/MailRequestNote';
import TrackingNumberField, {
  trackingFormSchema,
} from '../../../components/inbox/mail/TrackingNumberField';
import NotificationsOffCallout from '../../../components/inbox/NotificationsOffCallout';
import { useIsNotifiable } from '../../../components/inbox/useIsNotifiable';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import { useApiForm } from '../../../hooks/useApiForm';
import { getFirstName } from '../../../lib/text';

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
  const isNotifiable = useIsNotifiable(notice.memberId);
  const form = useApiForm({
    schema: trackingFormSchema,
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
      submitTitle={
        isNotifiable
          ? `Save and notify ${getFirstName(notice.member.name)}`
          : 'Save'
      }
    >
      <MailRequestNote notice={notice} />
      <NotificationsOffCallout member={notice.member} />
      <TrackingNumberField />
    </FormScreen>
  );
}
