import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import ActionMenu from '../../../src/components/ui/ActionMenu';
import BottomSheet from '../../../src/components/ui/BottomSheet';
import SearchField from '../../../src/components/ui/SearchField';
import { showSuccessToast } from '../../../src/hooks/toasts';
import { addWriteNotice } from '../../../src/stores/writeNoticeStore';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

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

describe('a search with autoFocus', () => {
  function SearchSheet({ visible }) {
    return (
      <BottomSheet title="Member" visible={visible}>
        <SearchField placeholder="Name" autoFocus onSearch={jest.fn()} />
      </BottomSheet>
    );
  }

  const emitShow = () => fireEvent(screen.getByText('Member'), 'show');

  it('takes no focus before the sheet is shown', () => {
    render(<SearchSheet visible />);

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('takes focus each time the sheet is shown', () => {
    render(<SearchSheet visible />);
    emitShow();
    screen.rerender(<SearchSheet visible={false} />);
    screen.rerender(<SearchSheet visible />);
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);

    emitShow();

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(2);
  });
});

it.each([
  ['toast', () => showSuccessToast('Saved')],
  ['notice', () => addWriteNotice({ title: 'Saved', message: 'Earlier' })],
])('defers a %s until the sheet closes', async (_, reportOutcome) => {
  renderScreen(() => <ActionMenu title="Plan" actions={[{ title: 'Edit' }]} />);
  await pressButton('More actions for Plan');
  act(reportOutcome);
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();

  await pressButton('Close');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
