import {
  amountSchema,
  emailSchema,
  quantitySchema,
} from '../../../src/lib/validation';

it.each([
  ['14,99', '14.99'],
  [' -5 ', '-5'],
  ['.5', '0.5'],
  ['0.150', '0.15'],
  ['1,200.00', '1200.00'],
  ['1.200,50', '1200.50'],
  ['-1 200,5', '-1200.5'],
  ['1,200,000', '1200000'],
])('parses the amount "%s" as %s', (text, expected) => {
  expect(amountSchema.parse(text)).toBe(expected);
});

it.each([
  ['1,200', 'Is that 1200 or 1.2? Write 1200, or use at most 2 decimals'],
  ['-1.499', 'Is that -1499 or -1.499? Write -1499, or use at most 2 decimals'],
  ['0.155', 'Use at most 2 decimals'],
  ['1,200.005', 'Use at most 2 decimals'],
  ['1.200.50', 'Enter a number'],
  ['1,2,3', 'Enter a number'],
  ['-.', 'Enter a number'],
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
