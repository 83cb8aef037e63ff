import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Caption from './Caption';
import Column from './Column';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

/**
 * A field that shows the current choice, or else `placeholder`, and opens a sheet. `children` maps
 * `{ visible, onClose }` to that sheet.
 */
export default function PickerField({
  leading,
  title,
  subtitle,
  placeholder,
  icon = ChevronDown,
  children,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const frameStyle = useInputFrameStyle({
    hasError: Boolean(fieldProps.error),
  });

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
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
            {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
          </Column>
          <Icon icon={icon} />
        </Touchable>
      </Field>
      {children({ visible: isOpen, onClose: () => setIsOpen(false) })}
    </>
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
