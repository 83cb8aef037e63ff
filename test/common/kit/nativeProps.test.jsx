import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import CodeField from '../../../src/components/auth/CodeField';
import Composer from '../../../src/components/threads/Composer';
import ThreadLayout from '../../../src/components/threads/ThreadLayout';
import Button from '../../../src/components/ui/Button';
import PhotoViewer from '../../../src/components/ui/PhotoViewer';
import { useStackOptions } from '../../../src/navigation/useStackOptions';
import { renderScreen } from '../../support/renderScreen';

it('labels a busy button with its title', () => {
  render(<Button title="Save" loading />);

  expect(screen.getByLabelText('Save')).toBeBusy();
});

it('keeps the caret of the code field, which the paste menu needs', () => {
  render(<CodeField code="" />);

  expect(screen.getByLabelText('6-digit code')).not.toHaveProp('caretHidden');
});

it('sets no line count on an empty composer', () => {
  render(<Composer threadId="member-2" />);

  expect(screen.getByLabelText('Message')).not.toHaveProp('numberOfLines');
});

it('pads a thread by the height of the keyboard, without a layout event', () => {
  useKeyboardHandler.mockImplementation(({ onEnd }) => onEnd({ height: 300 }));

  renderScreen(() => <ThreadLayout footer={<Text>Send</Text>} />);

  const [container] = screen
    .UNSAFE_getByType(ThreadLayout)
    .findAllByType('View');
  expect(container).toHaveStyle({ paddingBottom: 300 });
});

it('limits swipe-back to the edge on a screen with a photo viewer', () => {
  renderScreen(() => <PhotoViewer photoUrl="/photos/photo-1" label="Scan" />);

  expect(
    screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false }),
  ).not.toHaveLength(0);
});

it.each([
  [390, 844, 'portrait_up'],
  [844, 390, 'portrait_up'],
  [1280, 800, 'default'],
])(
  'a window of %i by %i points has the orientation %s',
  (width, height, expected) => {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

    expect(renderHook(useStackOptions).result.current.orientation).toBe(
      expected,
    );
  },
);
