import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import FlashListCell from '../../../src/components/layout/FlashListCell';

function NameList({ names }) {
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={FlashListCell}
    />
  );
}

it('ignores a layout event that arrives after its row is removed', async () => {
  render(<NameList names={['Ana', 'Maya']} />);
  await screen.findByText('Maya');
  const { onLayout } = screen.UNSAFE_getAllByType(FlashListCell).at(-1)
    .children[0].props;

  screen.rerender(<NameList names={['Ana']} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 44 } } }),
  ).not.toThrow();
});
