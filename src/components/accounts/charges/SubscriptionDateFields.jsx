import { z } from 'zod/v3';
import ClearableDateField from '../../ui/ClearableDateField';
import DateField from '../../ui/DateField';

export const subscriptionDatesSchema = z
  .object({ startDate: z.string(), endDate: z.string().nullable() })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: "Can't be before the start date",
  });

export default function SubscriptionDateFields() {
  return (
    <>
      <DateField
        name="startDate"
        label="Start date"
        hint="Part of a month is charged by the day."
      />
      <ClearableDateField
        name="endDate"
        label="End date"
        optional
        placeholder="No end date"
        clearTitle="Clear end date"
      />
    </>
  );
}
