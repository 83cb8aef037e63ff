import { useIsFocused } from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import InvoiceStatusBadge from '../../../src/components/billing/invoices/InvoiceStatusBadge';
import ShareBar from '../../../src/components/ui/ShareBar';
import {
  IsRecycledContext,
  useRowGap,
} from '../../../src/components/ui/useRowGap';
import { timings } from '../../../src/theme/motion';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const Reanimated = require('react-native-reanimated');

const withTiming = jest.spyOn(Reanimated, 'withTiming');
const useReducedMotion = jest.spyOn(Reanimated, 'useReducedMotion');
const ROW_KEYS = ['a', 'b', 'c'];
const ROW_HEIGHT = 64;

/** Returns the hook's result after its rows changed from ROW_KEYS to `keys`. */
function changeRows(keys, options) {
  const { result, rerender } = renderHook(useRowGap, {
    initialProps: ROW_KEYS,
    ...options,
  });
  ROW_KEYS.forEach(key => result.current.setRowHeight(key, ROW_HEIGHT));
  rerender(keys);
  return result;
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  useIsFocused.mockReturnValue(true);
});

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

it('delays the pulse of an invoice that is paid on another screen', () => {
  useIsFocused.mockReturnValue(false);
  const { rerender } = render(<InvoiceStatusBadge status="unpaid" />);
  rerender(<InvoiceStatusBadge status="paid" />);
  expect(withTiming).not.toHaveBeenCalled();

  useIsFocused.mockReturnValue(true);
  rerender(<InvoiceStatusBadge status="paid" />);

  expect(withTiming).toHaveBeenCalled();
});

it.each([
  ['the first row is removed', ['b', 'c'], 0],
  ['the last row is removed', ['a', 'b'], 2],
  ['a row is removed from a page that refills', ['a', 'c', 'd'], 1],
])('leaves a gap when %s', (_, keys, index) => {
  expect(changeRows(keys).current.gap).toEqual({ index, height: ROW_HEIGHT });
});

it.each([
  ['a row is replaced', ['a', 'd', 'c']],
  ['a row is added', ['d', 'a', 'b', 'c']],
  ['a search narrows the rows', ['b']],
])('leaves no gap when %s', (_, keys) => {
  expect(changeRows(keys).current.gap).toBeNull();
});

it('leaves one gap for adjacent rows', () => {
  expect(changeRows(['c']).current.gap).toEqual({
    index: 0,
    height: 2 * ROW_HEIGHT,
  });
});

it('drops the gap once it has closed', () => {
  const result = changeRows(['a', 'c']);

  act(() => jest.advanceTimersByTime(timings.slide.duration));

  expect(result.current.gap).toBeNull();
});

it('leaves no gap with reduced motion', () => {
  useReducedMotion.mockReturnValue(true);

  expect(changeRows(['a', 'c']).current.gap).toBeNull();
});

it('leaves no gap inside a recycled cell', () => {
  const wrapper = props => <IsRecycledContext value {...props} />;

  expect(changeRows(['a', 'c'], { wrapper }).current.gap).toBeNull();
});
