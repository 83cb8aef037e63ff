import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from './Button';
import Row from './Row';

/** One-tap values for a form's text field. Shown only while it is empty, so that none overwrites typed text. */
export default function TextSuggestions({ name, suggestions }) {
  const { setValue } = useFormContext();
  if (useWatch({ name })) return null;
  return (
    <Row wrap>
      {suggestions.map(suggestion => (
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
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexShrink: 1 },
});
