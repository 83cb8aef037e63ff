import { useFormField } from '../../hooks/useFormField';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Field from './Field';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

/** A form's choice among two or three tiles. `options` are `{ value, label, icon }`. */
export default function ChoiceField({ name, label, options }) {
  const { field, fieldState } = useFormField(
    name,
    label,
    value => options.find(option => option.value === value).label,
  );
  return (
    <Field label={label} error={fieldState.error}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {options.map(option => (
          <ChoiceTile
            key={option.value}
            option={option}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

function ChoiceTile({ option, isSelected, onPress }) {
  const styles = useStyles();
  const frameStyle = useInputFrameStyle({ isActive: isSelected });
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[frameStyle, styles.tile, isSelected && styles.selected]}
    >
      <Icon icon={option.icon} color={color} size={sizes.iconLarge} />
      <Text variant="label" color={color} align="center" compact>
        {option.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.label,
    paddingVertical: spacing.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
