// Field schemas that forms share. Their messages are shown to the user.
import { z } from 'zod/v3';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 4000;
const MAX_QUANTITY = 99_999.99;
const MAX_AMOUNT = 9_999_999.99;

export function buildOptionalText(maxLength = MAX_SHORT_TEXT_LENGTH) {
  return z
    .string()
    .trim()
    .max(
      maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters`,
    );
}

export function buildRequiredText(
  emptyMessage,
  maxLength = MAX_SHORT_TEXT_LENGTH,
) {
  return buildOptionalText(maxLength).min(1, emptyMessage);
}

/** For a picker's value, which is null until the user chooses. */
export function buildRequiredChoice(emptyMessage) {
  return z.any().refine(Boolean, emptyMessage);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .regex(
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    'Enter an address like name@company.com',
  );

/** Accepts a decimal point or comma, and outputs the API's decimal string. */
export const decimalSchema = z
  .string()
  .trim()
  .regex(/^-?(\d+[.,]?\d*|[.,]\d+)$/, 'Enter a number')
  .regex(/^[^.,]*([.,]\d{0,2})?$/, 'Use at most 2 decimals')
  .transform(text => text.replace(',', '.'));

export const quantitySchema = decimalSchema
  .refine(text => Number(text) > 0, 'Must be above 0')
  .refine(text => Number(text) <= MAX_QUANTITY, 'Must be under 100,000');

export const amountSchema = decimalSchema.refine(
  text => Math.abs(Number(text)) <= MAX_AMOUNT,
  'Must be under 10,000,000',
);
