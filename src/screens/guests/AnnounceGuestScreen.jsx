import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCurrentMember } from '../../api/dashboards/home';
import { useAnnounceGuest, useGuestPreview } from '../../api/guests/guests';
import FormScreen from '../../components/layout/FormScreen';
import Callout from '../../components/ui/Callout';
import DateField from '../../components/ui/DateField';
import TextField from '../../components/ui/TextField';
import TimeField from '../../components/ui/TimeField';
import { useApiForm } from '../../hooks/useApiForm';
import { useNextFullHour, useToday } from '../../hooks/useCenterTime';
import { useOveragePrice } from '../../hooks/useOveragePrice';
import { shiftDate } from '../../lib/dates';
import { buildRequiredText } from '../../lib/validation';

const MAX_DAYS_AHEAD = 365;

// The time of day has the API field's name, so that the server's errors show beside it.
const schema = z.object({
  name: buildRequiredText("Enter your guest's name"),
  date: z.string(),
  expectedAt: z.string(),
});

export default function AnnounceGuestScreen() {
  const today = useToday();
  const nextHour = useNextFullHour();
  const { notificationsEnabled } = useCurrentMember();
  const announceGuest = useAnnounceGuest();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', date: nextHour.date, expectedAt: nextHour.time },
    onSubmit: saveGuest,
  });
  const previewQuery = useGuestPreview(
    useWatch({ control: form.control, name: 'date' }),
    form,
  );
  const price = useOveragePrice(previewQuery);

  async function saveGuest({ name, date, expectedAt }) {
    await announceGuest.mutateAsync({
      name,
      expectedAt: `${date}T${expectedAt}`,
      expectedAmount: previewQuery.data.overageAmount,
    });
    return `Reception expects ${name}`;
  }

  return (
    <FormScreen form={form} price={price} submitTitle="Tell reception">
      <TextField
        name="name"
        label="Guest's name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        name="date"
        label="Date"
        minDate={today}
        maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
      />
      <TimeField name="expectedAt" label="Time" />
      <Callout
        tone="info"
        title={
          notificationsEnabled
            ? "We'll let you know when your guest arrives"
            : "Your notifications are off, so we can't tell you when your guest arrives"
        }
        message="Checking in uses one guest pass. The price counts the other guests your company expects that month."
      />
    </FormScreen>
  );
}
