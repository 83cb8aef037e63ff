import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { createStyleHook } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Field from './Field';
import IconButton from './IconButton';
import Photo from './Photo';
import PhotoSourceButtons from './PhotoSourceButtons';

/** A form's optional photo. Its value is a stored `photoUrl`, a newly picked photo, or null. */
export default function PhotoField({ name, label }) {
  const { field } = useFormField(name, label, photo => photo && 'a new one');
  return (
    <Field label={label} optional>
      <PhotoInput label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** The control of a PhotoField, for use outside a form. */
export function PhotoInput({ label, value, onChange }) {
  const styles = useStyles();
  if (!value) return <PhotoSourceButtons onPick={onChange} />;
  return (
    <View>
      {value.uri ? (
        <Image source={value.uri} alt={label} style={styles.photo} />
      ) : (
        <Photo photoUrl={value} alt={label} style={styles.photo} />
      )}
      <IconButton
        icon={Trash}
        label="Remove photo"
        raised
        onPress={() => onChange(null)}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: {
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
