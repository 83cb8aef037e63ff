import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { radii, sizes } from '../../theme/metrics';

export default function IconTile({ icon: Glyph, tone = 'primary' }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Glyph color={color} size={sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
