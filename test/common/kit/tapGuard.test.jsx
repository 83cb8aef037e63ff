import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Button from '../../../src/components/ui/Button';

const onPress = jest.fn();

function Buttons() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Open" onPress={() => setIsOpen(true)} />
      <Button title="Step" onPress={onPress} />
      <Button title="Collect A" requiresConnection onPress={() => {}} />
      <Button title="Collect B" requiresConnection onPress={onPress} />
      {isOpen && <Button title="Save" requiresConnection onPress={onPress} />}
    </>
  );
}

function tapTwice(firstName, secondName, delayMs) {
  render(<Buttons />);
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button', { name: secondName }));
}

it.each([150, 700])('ignores an action %i ms after another', delayMs => {
  tapTwice('Collect A', 'Collect B', delayMs);

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores an action that the first tap mounted', () => {
  tapTwice('Open', 'Save', 300);

  expect(onPress).not.toHaveBeenCalled();
});

it('accepts an action after a pause', () => {
  tapTwice('Collect A', 'Collect B', 800);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts an action that was there before a quick first tap', () => {
  tapTwice('Open', 'Collect B', 150);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts quick taps on a control that is no action', () => {
  tapTwice('Step', 'Step', 150);

  expect(onPress).toHaveBeenCalledTimes(2);
});
