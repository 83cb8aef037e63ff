import { buildDialUrl } from '../../../src/lib/phoneNumbers';

it.each([
  ['+1 202 555 0147', 'tel:+12025550147'],
  ['(202) 555-0147', 'tel:2025550147'],
  ['(+34) 612.345.678', 'tel:+34612345678'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['030/123456', 'tel:030123456'],
  ['555 0147 ext. 12', 'tel:5550147,12'],
  ['555 0147x12', 'tel:5550147,12'],
  ['555 0147 / 555 0148', 'tel:5550147'],
  ['Office 555 0147, fax 555 0148', 'tel:5550147'],
  ['555 0147 or 555 0148 ext 3', 'tel:5550147'],
  ['Withheld', null],
  [null, null],
])('dials %p as %p', (text, expectedUrl) => {
  expect(buildDialUrl(text)).toBe(expectedUrl);
});
