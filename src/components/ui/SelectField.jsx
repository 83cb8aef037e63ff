import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import BottomSheet from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';
import PickerField from './PickerField';
import RowGroup from './RowGroup';

/** A form's choice from a short list. `options` are `{ value, label, subtitle? }`. */
export default function SelectField({ name, label, options, ...pickerProps }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);

  function selectOption(option) {
    field.onChange(option.value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        title={selectedOption?.label}
        subtitle={selectedOption?.subtitle}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        {...pickerProps}
      />
      <BottomSheet
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option === selectedOption}
              title={option.label}
              subtitle={option.subtitle}
              trailing={
                option === selectedOption && (
                  <Icon icon={Check} color="primary" />
                )
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
