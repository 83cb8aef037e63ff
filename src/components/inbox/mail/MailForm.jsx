import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useDeleteMailPhoto,
  useUploadMailPhoto,
} from '../../../api/inbox/deskMailNotices';
import { useApiForm } from '../../../hooks/useApiForm';
import { runWrite } from '../../../hooks/useWrite';
import { buildOptionalText } from '../../../lib/validation';
import MemberField, { memberSchema } from '../../accounts/members/MemberField';
import FormScreen from '../../layout/FormScreen';
import Callout from '../../ui/Callout';
import ChoiceField from '../../ui/ChoiceField';
import PhotoField from '../../ui/PhotoField';
import TextField from '../../ui/TextField';
import NotificationsOffCallout from '../NotificationsOffCallout';
import { useLogSubmitTitle } from '../useLogSubmitTitle';
import { MAIL_TYPES } from './mailLabels';

const TYPE_OPTIONS = Object.entries(MAIL_TYPES).map(([value, mailType]) => ({
  value,
  ...mailType,
}));

const schema = z.object({
  member: memberSchema,
  type: z.string(),
  sender: buildOptionalText(),
  photo: z.any(),
});

/** Logs mail, or edits `notice` if one is given. The photo is a write of its own, so its failure loses no notice. */
export default function MailForm({
  notice,
  initialMember = notice.member,
  saveMutation,
}) {
  const uploadPhoto = useUploadMailPhoto();
  const deletePhoto = useDeleteMailPhoto();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
      type: notice?.type ?? 'letter',
      sender: notice?.sender ?? '',
      photo: notice?.photoUrl ?? null,
    },
    version: notice?.version,
    onSubmit: saveMail,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const isReopening =
    notice?.status === 'collected' && selectedMember.id !== notice.memberId;
  const submitTitle = useLogSubmitTitle(form, notice);

  async function saveMail({ member, photo, ...mail }) {
    const { id: noticeId, photoUrl } = await saveMutation.mutateAsync({
      memberId: member.id,
      ...mail,
    });
    if (form.getFieldState('photo').isDirty && (photo || photoUrl))
      await runWrite({
        title: `Save photo of the mail for ${member.name}`,
        send: () =>
          photo
            ? uploadPhoto.mutateAsync({ noticeId, photo })
            : deletePhoto.mutateAsync(photoUrl),
      });
    return `Mail ${notice ? 'saved' : 'logged'} for ${member.name}`;
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      <MemberField />
      <NotificationsOffCallout member={selectedMember} />
      {isReopening && (
        <Callout
          tone="info"
          message={`This mail is marked as collected by ${notice.member.name}. Saving marks it as waiting at reception again.`}
        />
      )}
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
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
