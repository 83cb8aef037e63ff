import Check from 'lucide-react-native/icons/check';
import Icon from './Icon';
import ListRow from './ListRow';

/** One of a sheet's choices. `option` is `{ value, label, subtitle? }`. */
export default function OptionRow({ option, selectedValue, onSelect }) {
  const isSelected = option.value === selectedValue;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.subtitle}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      onPress={() => onSelect(option.value)}
    />
  );
}
