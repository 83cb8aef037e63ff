import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from '../../theme';
import { COMPACT_FONT_SCALE } from '../../theme/metrics';
import {
  MAX_FONT_SIZE,
  fontFamilies,
  typography,
} from '../../theme/typography';

// An amount of money on its own, such as -$1,200.00 or CHF 12.00.
const AMOUNT_PATTERN = /^[+−-]?([A-Z]{3}\s|[A-Z]{0,2}[^\w\s-])[\d.,]+$/;

/**
 * `variant`, `color` and `weight` name entries of the theme's typography, colors and fontFamilies.
 * `compact` text grows less with the phone's text size, for places that cannot grow.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  compact = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        compact
          ? COMPACT_FONT_SCALE
          : MAX_FONT_SIZE / typography[variant].fontSize
      }
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isAmount(props.children) && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

function isAmount(content) {
  return typeof content === 'string' && AMOUNT_PATTERN.test(content);
}

const styles = StyleSheet.create({
  // Lets text wrap inside a row.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
