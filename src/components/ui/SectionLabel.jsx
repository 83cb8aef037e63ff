import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import Caption from './Caption';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export default function SectionLabel({
  title,
  hint,
  actionTitle,
  onAction,
  ...actionProps
}) {
  return (
    <Row
      justify="space-between"
      wrap={Boolean(hint)}
      style={actionTitle ? styles.rowWithAction : styles.row}
    >
      <Text role="heading" variant="section" color="textMuted">
        {title}
      </Text>
      {hint && <Caption>{hint}</Caption>}
      {actionTitle && (
        <Touchable onPress={onAction} style={styles.action} {...actionProps}>
          <Text variant="caption" weight="semibold" color="primary">
            {actionTitle}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.label, marginHorizontal: spacing.xxs },
  // The action's touch target extends into the gaps around the row.
  rowWithAction: {
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginHorizontal: spacing.xxs,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
