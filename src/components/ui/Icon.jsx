import { View } from 'react-native';
import { useTheme } from '../../theme';
import { sizes } from '../../theme/metrics';

/** A decorative icon. `icon` is a lucide component, and `color` names a theme color. */
export default function Icon({
  icon: Glyph,
  color = 'textMuted',
  size = sizes.icon,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
