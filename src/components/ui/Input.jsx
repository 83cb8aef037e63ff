import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import Icon from './Icon';
import Row from './Row';
import { useInputFrameStyle } from './useInputFrameStyle';

/** A framed TextInput. Forms use it through TextField. A `compact` multiline input starts with one line. */
export default function Input({
  icon,
  trailing,
  hasError,
  compact = false,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isActive: isFocused, hasError });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Row style={[frameStyle, styles.frame]}>
      {icon && <Icon icon={icon} />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.multiline && !compact && styles.tall,
        ]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { paddingLeft: spacing.card },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.card,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    ...typography.body,
    textAlignVertical: 'top',
  },
  tall: { minHeight: sizes.multilineInput },
}));
