import { TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormField } from '../../hooks/useFormField';
import { formatMoney, getCurrencyPrefix } from '../../lib/money';
import { createStyleHook, useTheme } from '../../theme';
import { COMPACT_FONT_SCALE, sizes } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import Caption from './Caption';
import Column from './Column';

/** A form's main amount, in large figures. The form's value has no currency prefix. */
export default function AmountField({ name, label, currency }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useFormField(name, label);
  const prefix = getCurrencyPrefix(currency);
  useAnnouncement(error?.message);

  function handleChangeText(text) {
    onChange(
      [...text].filter(character => !prefix.includes(character)).join(''),
    );
  }

  return (
    <Column gap="xs" align="center">
      <Caption>{label}</Caption>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value && prefix + value}
        placeholder={formatMoney(0, currency)}
        inputMode="decimal"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        style={[styles.input, error && styles.invalid]}
      />
      {error && (
        <Caption role="alert" color="error" align="center">
          {error.message}
        </Caption>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Without a line height, which misaligns a single-line input on iOS.
  input: {
    width: '100%',
    maxWidth: sizes.amountInput,
    minHeight: sizes.button,
    padding: 0,
    fontFamily: typography.amount.fontFamily,
    fontSize: typography.amount.fontSize,
    letterSpacing: typography.amount.letterSpacing,
    textAlign: 'center',
    color: colors.text,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.inputBorder,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalid: { borderBottomColor: colors.error },
}));
