import { z } from 'zod/v3';
import { useUpdateProfile } from '../../api/accounts/profile';
import { useCurrentMember } from '../../api/dashboards/home';
import SkillsField from '../../components/accounts/profile/SkillsField';
import FormScreen from '../../components/layout/FormScreen';
import Footnote from '../../components/ui/Footnote';
import TextField from '../../components/ui/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { addSkills } from '../../lib/skills';
import { MAX_LONG_TEXT_LENGTH, buildOptionalText } from '../../lib/validation';

const MAX_SKILL_COUNT = 20;

const schema = z
  .object({
    title: buildOptionalText(),
    phone: buildOptionalText(),
    bio: buildOptionalText(MAX_LONG_TEXT_LENGTH),
    skills: z.array(z.string()),
    newSkill: buildOptionalText(),
  })
  .transform(({ skills, newSkill, ...profile }) => ({
    ...profile,
    skills: addSkills(skills, newSkill),
  }))
  .refine(({ skills }) => skills.length <= MAX_SKILL_COUNT, {
    message: `List at most ${MAX_SKILL_COUNT} skills`,
    path: ['newSkill'],
  });

export default function EditProfileScreen() {
  const { title, phone, bio, skills, version } = useCurrentMember();
  const updateProfile = useUpdateProfile();
  const form = useApiForm({
    schema,
    defaultValues: {
      title: title ?? '',
      phone: phone ?? '',
      bio: bio ?? '',
      skills,
      newSkill: '',
    },
    version,
    onSubmit: saveProfile,
  });

  async function saveProfile(profile) {
    await updateProfile.mutateAsync(profile);
    return 'Profile saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save profile">
      <TextField
        name="title"
        label="Title"
        optional
        placeholder="What you do"
        autoComplete="organization-title"
        nextField="phone"
      />
      <TextField
        name="phone"
        label="Phone"
        optional
        hint="Only you and reception see it."
        inputMode="tel"
        autoComplete="tel"
        nextField="bio"
      />
      <TextField
        name="bio"
        label="Bio"
        optional
        placeholder="A few words about you and your work"
        multiline
      />
      <SkillsField />
      <Footnote>Reception can change your name, company or e-mail.</Footnote>
    </FormScreen>
  );
}
