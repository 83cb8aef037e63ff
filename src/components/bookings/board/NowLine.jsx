import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { opacities, radii, sizes } from '../../../theme/metrics';

export default function NowLine({ slotOffset }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { top: slotOffset * sizes.slot }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    position: 'absolute',
    left: sizes.timeLabel - sizes.dot / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -sizes.dot / 2,
    pointerEvents: 'none',
  },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.alert,
  },
  // Translucent, so that the names beneath stay readable.
  line: {
    flex: 1,
    height: sizes.border,
    backgroundColor: colors.alert,
    opacity: opacities.disabled,
  },
}));
