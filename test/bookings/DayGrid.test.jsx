import { act, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import DayGrid from '../../src/components/bookings/grid/DayGrid';
import { buildRoomDay } from '../../src/lib/slots';
import { sizes } from '../../src/theme/metrics';
import { buildAvailability, buildRange } from '../factories/bookings';
import { takeRenderedIds } from '../support/profileRenders';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('../../src/components/bookings/grid/SlotRow', () => {
  const { profileComponent } = require('../support/profileRenders');
  const slotRow = jest.requireActual(
    '../../src/components/bookings/grid/SlotRow',
  );
  return {
    ...slotRow,
    ...profileComponent(slotRow.default, ({ slot }) => slot.start),
  };
});

// Slots 8 and 9 are booked.
const roomDay = buildRoomDay(
  buildAvailability([buildRange('12:00', '13:00')]),
  'room-1',
  0,
);

/** A viewport that scrolls to keep the dragged position within `height`. */
function buildFakeScroll(height) {
  let offset = 0;
  return {
    getOffset: () => offset,
    scrollToward: gridY => {
      if (gridY - offset > height) offset += sizes.slot;
    },
  };
}

function renderGrid(selection = null, gridScroll = buildFakeScroll(Infinity)) {
  const callbacks = { onChange: jest.fn(), onComplete: jest.fn() };
  const onGridRender = jest.fn();
  render(
    <Profiler id="grid" onRender={onGridRender}>
      <DayGrid
        roomDay={roomDay}
        selection={selection}
        gridScroll={gridScroll}
        {...callbacks}
      />
    </Profiler>,
  );
  return { ...callbacks, onGridRender };
}

/** Drags down from the first slot in steps of 4 points, without lifting the finger. */
async function dragOverSlots(slotCount) {
  await act(async () =>
    getByGestureTestId('grid-drag').handlers.onStart({ y: 0, translationY: 0 }),
  );
  for (let y = 0; y < slotCount * sizes.slot; y += 4) {
    await act(async () =>
      getByGestureTestId('grid-drag').handlers.onUpdate({ y, translationY: y }),
    );
  }
}

function dragHandle(name, slotCount) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`${name}-handle-drag`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.END, translationY: slotCount * sizes.slot },
    ]),
  );
}

function tapBelowEndHandle() {
  act(() =>
    fireGestureHandler(getByGestureTestId('end-handle-tap'), [
      { state: State.ACTIVE, y: sizes.touchTarget - 1 },
    ]),
  );
}

it('commits once per slot that a drag enters', async () => {
  const { onGridRender } = renderGrid();
  onGridRender.mockClear();

  await dragOverSlots(4);

  expect(onGridRender).toHaveBeenCalledTimes(4);
});

it('renders no row again during a drag', async () => {
  renderGrid();
  expect(await takeRenderedIds()).toContain(roomDay.slots[0].start);

  await dragOverSlots(4);

  expect(
    screen.getByText('08:00–10:00', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(await takeRenderedIds()).toEqual([]);
});

it('gives one haptic per slot, and none past a booked slot', async () => {
  renderGrid();

  await dragOverSlots(11);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(8);
});

it('extends a drag that rests at the edge, and stops scrolling at a booked slot', async () => {
  const gridScroll = buildFakeScroll(3 * sizes.slot);
  renderGrid(null, gridScroll);
  await dragOverSlots(4);

  for (let frame = 0; frame < 30; frame += 1) {
    act(() => jest.advanceTimersByTime(16));
  }

  expect(
    screen.getByText('08:00–12:00', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(gridScroll.getOffset()).toBe(5 * sizes.slot);
});

it.each([
  ['start', -2, { firstIndex: 2, lastIndex: 5 }],
  ['end', 6, { firstIndex: 4, lastIndex: 7 }],
])('resizes the selection by its %s handle', (name, slotCount, expected) => {
  const { onChange, onComplete } = renderGrid({ firstIndex: 4, lastIndex: 5 });

  dragHandle(name, slotCount);

  expect(onChange).toHaveBeenCalledWith(expected);
  expect(onComplete).not.toHaveBeenCalled();
});

it('passes a tap on a handle to the next slot', () => {
  const { onComplete } = renderGrid({
    firstIndex: 4,
    lastIndex: 4,
    stage: 'awaitingEnd',
  });

  tapBelowEndHandle();

  expect(onComplete).toHaveBeenCalledWith({
    firstIndex: 4,
    lastIndex: 4,
    stage: 'complete',
  });
});

it('ignores a tap on a handle over a booked slot', () => {
  const { onChange } = renderGrid({ firstIndex: 7, lastIndex: 7 });

  tapBelowEndHandle();

  expect(onChange).not.toHaveBeenCalled();
});
