import { render, renderHook } from '@testing-library/react-native';
import InvoiceStatusBadge from '../../../src/components/billing/invoices/InvoiceStatusBadge';
import ShareBar from '../../../src/components/ui/ShareBar';
import {
  IsRecycledContext,
  useRowGap,
} from '../../../src/components/ui/useRowGap';
import { timings } from '../../../src/theme/motion';

// Holds each animation at its first frame.
const withTiming = jest
  .spyOn(require('react-native-reanimated'), 'withTiming')
  .mockReturnValue(value => value);

function renderRowGap(options) {
  return renderHook(useRowGap, { initialProps: ['a', 'b', 'c'], ...options });
}

it('fills a bar when it appears', () => {
  render(<ShareBar segments={[{ color: 'accent', fraction: 0.5 }]} />);

  expect(withTiming).toHaveBeenCalledWith(1, timings.fill);
});

it.each([
  ['unpaid', 'paid', true],
  ['paid', 'paid', false],
  ['unpaid', 'overdue', false],
])(
  'an invoice that goes from %s to %s pulses: %s',
  (status, nextStatus, expected) => {
    const { rerender } = render(<InvoiceStatusBadge status={status} />);

    rerender(<InvoiceStatusBadge status={nextStatus} />);

    expect(withTiming.mock.calls.length > 0).toBe(expected);
  },
);

it('closes a gap as high as the removed row', () => {
  const { result, rerender } = renderRowGap();
  result.current.setRowHeight('b', 64);

  rerender(['a', 'c']);

  expect(result.current.gapHeight.get()).toBe(64);
  expect(withTiming).toHaveBeenCalledWith(0, timings.slide);
});

it.each([
  ['the first row is removed', ['b', 'c'], 0],
  ['the last row is removed', ['a', 'b'], 2],
  ['a row is removed from a page that refills', ['a', 'c', 'd'], 1],
  ['a row is replaced', ['a', 'd', 'c'], Infinity],
  ['a row is added', ['d', 'a', 'b', 'c'], Infinity],
  ['a search narrows the rows', ['c'], Infinity],
])('locates the gap when %s', (_, keys, expectedIndex) => {
  const { result, rerender } = renderRowGap();

  rerender(keys);

  expect(result.current.gapIndex).toBe(expectedIndex);
});

it('closes no gap inside a recycled cell', () => {
  const { rerender } = renderRowGap({
    wrapper: props => <IsRecycledContext value {...props} />,
  });

  rerender(['a', 'c']);

  expect(withTiming).not.toHaveBeenCalled();
});
