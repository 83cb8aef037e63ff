import { z } from 'zod/v3';
import {
  buildOptionalText,
  buildRequiredText,
  emailSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../../../lib/validation';

const MAX_PAYMENT_TERMS_DAYS = 365;

export const centerSchema = z.object({
  name: buildRequiredText("Enter the center's name"),
  contactEmail: z.preprocess(
    text => text.trim() || null,
    emailSchema.nullable(),
  ),
  contactPhone: buildOptionalText(),
  timeZone: z.string(),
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

/** Converts each of the center's settings to the text of its field. */
export function buildCenterFormValues(center) {
  return Object.fromEntries(
    Object.keys(centerSchema.shape).map(name => [
      name,
      String(center[name] ?? ''),
    ]),
  );
}
