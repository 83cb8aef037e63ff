import Chip from './Chip';
import ChipRow from './ChipRow';

/** A choice among more options than a SegmentedControl fits. `options` are `{ value, label }`. */
export default function FilterChips({ label, options, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
