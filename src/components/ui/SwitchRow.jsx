import { Switch } from 'react-native-paper';
import ListRow from './ListRow';
import { useIsDisabled } from './Touchable';

/** A ListRow that ends in a switch. */
export default function SwitchRow({
  value,
  onChange,
  disabled,
  requiresConnection,
  ...rowProps
}) {
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
