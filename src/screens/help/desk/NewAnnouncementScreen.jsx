import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCreateAnnouncement } from '../../../api/help/announcements';
import FormScreen from '../../../components/layout/FormScreen';
import DateField from '../../../components/ui/DateField';
import SwitchField from '../../../components/ui/SwitchField';
import TextField from '../../../components/ui/TextField';
import TimeField from '../../../components/ui/TimeField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useNextFullHour, useToday } from '../../../hooks/useCenterTime';
import { shiftDate } from '../../../lib/dates';
import {
  MAX_LONG_TEXT_LENGTH,
  buildRequiredText,
} from '../../../lib/validation';

// Every time of this day is within the server's limit of 365 days.
const MAX_DAYS_AHEAD = 364;
const CONFIRMATION = {
  title: 'Send to every member?',
  message:
    "Each gets a push or an e-mail. You can end it early, but you can't edit it.",
  confirmTitle: 'Send now',
};

// The time of day has the API field's name, so that the server's errors show beside it.
const schema = z.object({
  title: buildRequiredText('Enter a title'),
  text: buildRequiredText('Write the announcement', MAX_LONG_TEXT_LENGTH),
  hasEndTime: z.boolean(),
  endDate: z.string(),
  endsAt: z.string(),
});

export default function NewAnnouncementScreen() {
  const today = useToday();
  const nextHour = useNextFullHour();
  const createAnnouncement = useCreateAnnouncement();
  const form = useApiForm({
    schema,
    defaultValues: {
      title: '',
      text: '',
      hasEndTime: false,
      endDate: nextHour.date,
      endsAt: nextHour.time,
    },
    onSubmit: sendAnnouncement,
  });
  const showsEndFields = useWatch({
    control: form.control,
    name: 'hasEndTime',
  });

  async function sendAnnouncement({
    title,
    text,
    hasEndTime,
    endDate,
    endsAt,
  }) {
    await createAnnouncement.mutateAsync({
      title,
      text,
      endsAt: hasEndTime ? `${endDate}T${endsAt}` : null,
    });
    return 'Announcement posted';
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Send to everyone"
      confirmation={CONFIRMATION}
    >
      <TextField
        name="title"
        label="Title"
        placeholder="Elevator out of service"
        nextField="text"
      />
      <TextField name="text" label="Message" multiline />
      <SwitchField
        name="hasEndTime"
        label="Choose when it ends"
        describeValue={isOn =>
          isOn ? 'It stays on Home until then' : 'It stays on Home for 24 hours'
        }
      />
      {showsEndFields && (
        <>
          <DateField
            name="endDate"
            label="End date"
            minDate={today}
            maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
          />
          <TimeField name="endsAt" label="End time" />
        </>
      )}
    </FormScreen>
  );
}
