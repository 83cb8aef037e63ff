import {
  amountSchema,
  emailSchema,
  quantitySchema,
} from '../../../src/lib/validation';

it.each([
  ['14,99', '14.99'],
  [' -5 ', '-5'],
])('parses the amount "%s" as %s', (text, expected) => {
  expect(amountSchema.parse(text)).toBe(expected);
});

it.each([
  ['1,499', 'Use at most 2 decimals'],
  ['1,499.00', 'Enter a number'],
  ['', 'Enter a number'],
  ['10000000', 'Must be under 10,000,000'],
])('refuses the amount "%s"', (text, expectedMessage) => {
  expect(amountSchema.safeParse(text).error.issues[0].message).toBe(
    expectedMessage,
  );
});

it('refuses a quantity of zero', () => {
  expect(quantitySchema.safeParse('0').success).toBe(false);
});

it('trims and lowercases an e-mail address', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('ana@example.com');
});
