// Field schemas that forms share. Their messages are shown to the user.
import { z } from 'zod/v3';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MAX_QUANTITY = 99_999.99;
const MAX_AMOUNT = 9_999_999.99;
// 1.234 or 1,234.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
// Captures the sign, the integer part, its one group separator, and the fraction after a different mark.
const DECIMAL_PATTERN =
  /^(-?)(\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\3)*\d{3}(?!\3))(?:[.,](\d*))?$/;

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

/** Outputs null for a blank field. */
export const optionalEmailSchema = z.preprocess(
  text => text.trim() || null,
  emailSchema.nullable(),
);

/** Reads digit grouping and a decimal point or comma as the member import does. Outputs the API's decimal string. */
export const decimalSchema = z
  .string()
  .trim()
  .refine(text => !AMBIGUOUS_PATTERN.test(text), describeAmbiguity)
  .refine(
    text => /\d/.test(text) && DECIMAL_PATTERN.test(text),
    'Enter a number',
  )
  .transform(normalizeDecimal)
  .refine(text => !/\.\d{3}/.test(text), 'Use at most 2 decimals');

function describeAmbiguity(text) {
  const integer = text.replace(/[.,]/, '');
  const decimal = Number(text.replace(',', '.'));
  return {
    message: `Is that ${integer} or ${decimal}? Write ${integer}, or use at most 2 decimals`,
  };
}

function normalizeDecimal(text) {
  const [, sign, integer, , fraction = ''] = DECIMAL_PATTERN.exec(text);
  const integerDigits = integer.replace(/\D/g, '') || '0';
  const fractionDigits = fraction.replace(/^(\d\d)0+$/, '$1');
  return sign + [integerDigits, fractionDigits].filter(Boolean).join('.');
}

export const positiveDecimalSchema = decimalSchema.refine(
  text => Number(text) > 0,
  'Must be above 0',
);

export const quantitySchema = positiveDecimalSchema.refine(
  text => Number(text) <= MAX_QUANTITY,
  'Must be under 100,000',
);

export const amountSchema = decimalSchema.refine(
  text => Math.abs(Number(text)) <= MAX_AMOUNT,
  'Must be under 10,000,000',
);

/** Converts each value of `record` that the object `schema` names to the text of its field. */
export function buildTextValues(schema, record) {
  return Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, String(record[name] ?? '')]),
  );
}
