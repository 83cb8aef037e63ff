import { formatMoney } from '../../../src/lib/money';

it.each([
  ['1357.00', 'USD', '$1,357.00'],
  ['1357.00', 'JPY', '¥1,357'],
  ['-123.00', 'JPY', '-¥123'],
  ['0.50', 'JPY', '¥0.50'],
  ['1357.00', 'KRW', '₩1,357'],
  ['12.00', 'KWD', 'KWD\u00a012.00'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});
