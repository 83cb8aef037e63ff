import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Button from './Button';
import ChipRow from './ChipRow';
import Row from './Row';

/**
 * One-tap values for a form's text field. Shown only while it is empty, so that none overwrites typed text.
 * With `singleLine`, they scroll horizontally instead of wrapping.
 */
export default function TextSuggestions({
  name,
  suggestions,
  singleLine = false,
}) {
  const { setValue } = useFormContext();
  if (useWatch({ name })) return null;
  const buttons = suggestions.map(suggestion => (
    <Button
      key={suggestion}
      title={suggestion}
      variant="tonal"
      compact
      style={styles.suggestion}
      onPress={() =>
        setValue(name, suggestion, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  ));
  return singleLine ? <ChipRow>{buttons}</ChipRow> : <Row wrap>{buttons}</Row>;
}

const styles = StyleSheet.create({
  suggestion: { flexShrink: 1, paddingHorizontal: spacing.md },
});
