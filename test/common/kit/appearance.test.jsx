import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import ToastMessage from 'react-native-toast-message';
import Screen from '../../../src/components/layout/Screen';
import Text from '../../../src/components/ui/Text';
import { renderScreen } from '../../support/renderScreen';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };
const FOOTER_HEIGHT = 76;

function renderFooter() {
  const view = renderScreen(() => <Screen footer={<Text>Save</Text>} />);
  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  return view;
}

function getToastOffset() {
  return StyleSheet.flatten(
    screen.UNSAFE_getByType(ToastMessage).parent.props.style,
  ).bottom;
}

it.each(['$1,200.00', '-$47.00', '¥1,357', 'CHF 12.00', 'CA$9.50'])(
  'sets the amount %s in tabular figures',
  amount => {
    render(<Text>{amount}</Text>);

    expect(screen.getByText(amount)).toHaveStyle(TABULAR_STYLE);
  },
);

it('sets an invoice number in proportional figures', () => {
  render(<Text>INV-00012</Text>);

  expect(screen.getByText('INV-00012')).not.toHaveStyle(TABULAR_STYLE);
});

it('places a toast above the footer', () => {
  renderFooter();

  expect(getToastOffset()).toBe(FOOTER_HEIGHT);
});

it('ignores the footer of a covered screen', () => {
  const { coverScreen } = renderFooter();

  coverScreen();

  expect(getToastOffset()).toBe(0);
});
