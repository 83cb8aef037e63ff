import {
  useDeskMailNotice,
  useSetTrackingNumber,
} from '../../../api/inbox/deskMailNotices';
import TrackingNumberField, {
  trackingFormSchema,
} from '../../../components/inbox/mail/TrackingNumberField';
import NotificationsOffCallout from '../../../components/inbox/NotificationsOffCallout';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import { useApiForm } from '../../../hooks/useApiForm';

export default function EditTrackingNumberScreen({ route }) {
  return (
    <QueryScreen query={useDeskMailNotice(route.params.noticeId)}>
      {notice => <TrackingNumberForm notice={notice} />}
    </QueryScreen>
  );
}

function TrackingNumberForm({ notice }) {
  const setTrackingNumber = useSetTrackingNumber(notice.id);
  const form = useApiForm({
    schema: trackingFormSchema,
    defaultValues: { trackingNumber: notice.trackingNumber ?? '' },
    version: notice.version,
    onSubmit: saveTrackingNumber,
  });

  async function saveTrackingNumber(values) {
    await setTrackingNumber.mutateAsync(values);
    return 'Tracking number saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save">
      <NotificationsOffCallout member={notice.member} />
      <TrackingNumberField />
    </FormScreen>
  );
}
