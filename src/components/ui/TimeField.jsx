import Clock from 'lucide-react-native/icons/clock';
import { useFormField } from '../../hooks/useFormField';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import BottomSheet from './BottomSheet';
import Card from './Card';
import PickerField from './PickerField';
import SectionLabel from './SectionLabel';
import Text from './Text';
import Touchable from './Touchable';

const HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

/** A form's time of day, as `HH:mm`. Choosing the minutes closes the sheet. */
export default function TimeField({ name, label }) {
  const { field, fieldState } = useFormField(name, label);
  const [hour, minute] = field.value.split(':');
  return (
    <PickerField
      label={label}
      title={field.value}
      icon={Clock}
      error={fieldState.error}
    >
      {sheet => (
        <BottomSheet title={label} {...sheet}>
          <OptionGrid
            title="Hour"
            options={HOURS}
            columnCount={6}
            value={hour}
            onChange={newHour => field.onChange(`${newHour}:${minute}`)}
          />
          <OptionGrid
            title="Minutes"
            options={MINUTES.map(option => `${hour}:${option}`)}
            columnCount={MINUTES.length}
            value={field.value}
            onChange={time => {
              field.onChange(time);
              sheet.onClose();
            }}
          />
        </BottomSheet>
      )}
    </PickerField>
  );
}

function OptionGrid({ title, options, columnCount, value, onChange }) {
  const styles = useStyles();
  const flexBasis = `${Math.floor(100 / columnCount)}%`;
  return (
    <>
      <SectionLabel title={title} />
      <Card
        role="radiogroup"
        aria-label={title}
        padded={false}
        style={styles.grid}
      >
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              { flexBasis },
              option === value && styles.selected,
            ]}
          >
            <Text
              variant="rowTitle"
              color={option === value ? 'onPrimary' : 'text'}
              compact
            >
              {option}
            </Text>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primary },
}));
