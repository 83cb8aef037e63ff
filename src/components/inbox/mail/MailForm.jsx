import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useUpdateMailNotice } from '../../../api/inbox/deskMailNotices';
import { useApiForm } from '../../../hooks/useApiForm';
import { buildOptionalText } from '../../../lib/validation';
import MemberField, { memberSchema } from '../../accounts/members/MemberField';
import FormScreen from '../../layout/FormScreen';
import Callout from '../../ui/Callout';
import Card from '../../ui/Card';
import ChoiceField from '../../ui/ChoiceField';
import MemberRow from '../../ui/MemberRow';
import PhotoField from '../../ui/PhotoField';
import TextField from '../../ui/TextField';
import NotificationsOffCallout from '../NotificationsOffCallout';
import { useLogSubmitTitle } from '../useLogSubmitTitle';
import { MAIL_TYPES, buildOptions } from './mailLabels';
import { useSaveMailPhoto } from './useSaveMailPhoto';

const schema = z.object({
  member: memberSchema,
  type: z.string(),
  sender: buildOptionalText(),
  photo: z.any(),
});

export default function MailForm({ notice }) {
  const updateNotice = useUpdateMailNotice(notice.id);
  const savePhoto = useSaveMailPhoto();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: notice.member,
      type: notice.type,
      sender: notice.sender ?? '',
      photo: notice.photoUrl,
    },
    version: notice.version,
    onSubmit: saveMail,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const isReopening =
    notice.status === 'collected' && selectedMember.id !== notice.memberId;
  const submitTitle = useLogSubmitTitle(form, notice);

  async function saveMail({ member, photo, ...mail }) {
    const savedNotice = await updateNotice.mutateAsync({
      memberId: member.id,
      ...mail,
    });
    if (form.getFieldState('photo').isDirty && (photo || savedNotice.photoUrl))
      await savePhoto({ notice: savedNotice, member, photo });
    return `Mail saved for ${member.name}`;
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      {notice.isDeletable ? (
        <MemberField />
      ) : (
        <Card padded={false}>
          <MemberRow member={notice.member} />
        </Card>
      )}
      <NotificationsOffCallout member={selectedMember} />
      {isReopening && (
        <Callout
          tone="info"
          message={`This mail is marked as collected by ${notice.member.name}. Saving marks it as waiting at reception again.`}
        />
      )}
      <ChoiceField
        name="type"
        label="Type"
        options={buildOptions(MAIL_TYPES)}
      />
      <TextField
        name="sender"
        label="Sender"
        optional
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PhotoField name="photo" label="Photo" />
    </FormScreen>
  );
}
