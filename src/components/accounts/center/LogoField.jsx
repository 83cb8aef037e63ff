import { Image } from 'expo-image';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useDeviceServices } from '../../../contexts/deviceServices';
import { showErrorToast } from '../../../hooks/toasts';
import { useFormField } from '../../../hooks/useFormField';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import IconButton from '../../ui/IconButton';
import Photo from '../../ui/Photo';
import Row from '../../ui/Row';

const LABEL = 'Logo';

/** The form's `logo`: a stored `logoUrl`, a newly picked image, or null. */
export default function LogoField() {
  const styles = useStyles();
  const { photoPicker } = useDeviceServices();
  const { value, onChange } = useFormField(
    'logo',
    LABEL,
    logo => logo && 'replaced',
  ).field;
  const imageProps = { alt: LABEL, contentFit: 'contain', style: styles.logo };

  function pickLogo() {
    photoPicker
      .pickPhoto('gallery', { keepsTransparency: true })
      .then(logo => logo && onChange(logo), showErrorToast);
  }

  return (
    <Field
      label={LABEL}
      optional
      hint="Shown on invoices, credit notes and e-mails."
    >
      {value ? (
        <Row>
          <View style={styles.page}>
            {value.uri ? (
              <Image source={value.uri} {...imageProps} />
            ) : (
              <Photo photoUrl={value} {...imageProps} />
            )}
          </View>
          <IconButton
            icon={Trash}
            label="Remove logo"
            raised
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Button
          title="Choose a logo"
          variant="outline"
          icon={Images}
          onPress={pickLogo}
        />
      )}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
  },
  logo: { height: sizes.thumbnail },
}));
