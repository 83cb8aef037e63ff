import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import { useInputFrameStyle } from './useInputFrameStyle';

/** Steps `value` from 1 to `max`. */
export default function CountStepper({ label, value, max, onChange }) {
  const frameStyle = useInputFrameStyle({ isActive: value > 1 });
  return (
    <Row gap={null} justify="space-between" style={[frameStyle, styles.frame]}>
      <Text
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        variant="rowTitle"
        align="center"
        compact
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon={Minus}
        label="One fewer"
        color="primary"
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        icon={Plus}
        label="One more"
        color="primary"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxWidth: 2 * sizes.touchTarget + spacing.lg },
  // Beneath the buttons' touch targets, so that the stepper needs no more width than they do.
  value: { position: 'absolute', left: 0, right: 0 },
});
