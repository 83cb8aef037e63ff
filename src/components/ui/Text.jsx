import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import {
  fontFamilies,
  MAX_FONT_SIZE,
  typography,
} from '../../theme/typography';

/** `variant`, `color` and `weight` name entries of the theme's typography, colors and fontFamilies. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text wrap inside a row.
  text: { flexShrink: 1 },
});
