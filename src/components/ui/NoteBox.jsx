import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Someone's words under a label, on a tinted background. */
export default function NoteBox({ icon, tone = 'primary', label, text }) {
  const { backgroundColor } = useTheme().tones[tone];
  return (
    <Column accessible gap="xs" style={[styles.box, { backgroundColor }]}>
      <Row gap="label">
        <Icon icon={icon} color={tone} size={sizes.iconSmall} />
        <Text variant="label" color={tone}>
          {label}
        </Text>
      </Row>
      {text && <Text selectable>{text}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.input },
});
