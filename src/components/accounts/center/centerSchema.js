import { z } from 'zod/v3';
import {
  MAX_LONG_TEXT_LENGTH,
  buildOptionalText,
  buildRequiredText,
  optionalEmailSchema,
} from '../../../lib/validation';

const MAX_PAYMENT_TERMS_DAYS = 365;

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export const centerSchema = z.object({
  name: buildRequiredText("Enter the center's name"),
  contactEmail: optionalEmailSchema,
  contactPhone: buildOptionalText(),
  privacyUrl: buildOptionalText(MAX_LONG_TEXT_LENGTH).regex(
    /^(https:\/\/\S+)?$/i,
    'Enter a web address that starts with https://',
  ),
  logo: z.any(),
  timeZone: z.string(),
  closedWeekdays: z
    .array(z.string())
    .max(WEEKDAYS.length - 1, 'Leave at least one day open'),
  legalAddress: buildOptionalText(MAX_LONG_TEXT_LENGTH),
  taxId: buildOptionalText(),
  currency: z.string(),
  taxPercent: z
    .string()
    .trim()
    .regex(
      /^(100|\d{1,2}([.,]\d{1,3})?)$/,
      'Enter 0 to 100, with at most 3 decimals',
    )
    .transform(text => text.replace(',', '.')),
  paymentTermsDays: z
    .string()
    .trim()
    .refine(
      text => /^\d+$/.test(text) && Number(text) <= MAX_PAYMENT_TERMS_DAYS,
      `Enter 0 to ${MAX_PAYMENT_TERMS_DAYS} days`,
    )
    .transform(Number),
  transferInstructions: buildOptionalText(MAX_LONG_TEXT_LENGTH),
});
