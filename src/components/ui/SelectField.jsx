import { useFormField } from '../../hooks/useFormField';
import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';
import OptionSearch from './OptionSearch';
import PickerField from './PickerField';
import RowGroup from './RowGroup';

/** A form's choice among OptionRow's `options`. With `searchPlaceholder`, the list can be searched. */
export default function SelectField({
  name,
  label,
  options,
  searchPlaceholder,
  ...pickerProps
}) {
  const findOption = value => options.find(option => option.value === value);
  const { field, fieldState } = useFormField(
    name,
    label,
    value => findOption(value)?.label,
  );
  const selectedOption = findOption(field.value);

  function renderSheet(sheet) {
    const rowProps = {
      selectedValue: field.value,
      onSelect: value => {
        field.onChange(value);
        sheet.onClose();
      },
    };
    return (
      <BottomSheet title={label} tall={Boolean(searchPlaceholder)} {...sheet}>
        {searchPlaceholder ? (
          <OptionSearch
            placeholder={searchPlaceholder}
            options={options}
            {...rowProps}
          />
        ) : (
          <RowGroup>
            {options.map(option => (
              <OptionRow key={option.value} option={option} {...rowProps} />
            ))}
          </RowGroup>
        )}
      </BottomSheet>
    );
  }

  return (
    <PickerField
      label={label}
      title={selectedOption?.label}
      subtitle={selectedOption?.subtitle}
      error={fieldState.error}
      {...pickerProps}
    >
      {renderSheet}
    </PickerField>
  );
}
