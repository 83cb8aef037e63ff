import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { createStyleHook } from '../../theme';
import { COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/metrics';
import BottomSheet from '../ui/BottomSheet';
import Card from '../ui/Card';
import PickerField from '../ui/PickerField';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

/** A form's time of day, as `HH:mm`. Choosing the minutes closes the sheet. */
export default function ArrivalTimeField({ name }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = field.value.split(':');

  function selectTime(time) {
    field.onChange(time);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Time"
        title={field.value}
        icon={Clock}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title="Arrival time"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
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
          onChange={selectTime}
        />
      </BottomSheet>
    </>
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
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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
