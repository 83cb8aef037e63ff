import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Column from './Column';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

/** A field that shows the current choice and opens a sheet. Without a `title`, it shows `placeholder`. */
export default function PickerField({
  leading,
  title,
  subtitle,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}) {
  const frameStyle = useInputFrameStyle({
    hasError: Boolean(fieldProps.error),
  });

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${title ?? placeholder}`}
        onPress={handlePress}
        style={[frameStyle, styles.picker]}
      >
        {leading}
        <Column fill>
          <Text
            variant={subtitle ? 'rowTitle' : 'body'}
            color={title ? 'text' : 'textMuted'}
          >
            {title ?? placeholder}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        <Icon icon={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
});
