import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import BottomSheet from '../../../src/components/ui/BottomSheet';

it.each([
  ['closes after a long drag', { translationY: 200, velocityY: 0 }, 1],
  ['closes after a fast drag', { translationY: 30, velocityY: 1500 }, 1],
  ['stays after a short, slow drag', { translationY: 30, velocityY: 0 }, 0],
])('%s', async (_, drag, expectedCallCount) => {
  const onClose = jest.fn();
  render(<BottomSheet title="Plan" visible onClose={onClose} />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ]),
  );

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
