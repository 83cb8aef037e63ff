import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** Up to four `figures` of `{ value, label, color?, icon?, onPress? }`, which wrap where one line is too narrow. */
export default function FigureCard({ figures }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.clip}>
        <View style={styles.cells}>
          {figures.map(figure => (
            <FigureCell key={figure.label} {...figure} />
          ))}
        </View>
      </View>
    </Card>
  );
}

function FigureCell({ value, label, color, icon, onPress }) {
  const styles = useStyles();
  const content = (
    <>
      <Row justify="space-between">
        <Text variant="heading" weight="extrabold" color={color} compact>
          {value}
        </Text>
        {icon && <Icon icon={icon} />}
      </Row>
      <Caption color={color ?? 'textMuted'}>{label}</Caption>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  clip: { overflow: 'hidden' },
  // The negative margin clips the divider of the first cell in each line.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.md,
    marginLeft: -spacing.sm - sizes.border,
  },
  cell: {
    flexGrow: 1,
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.divider,
  },
}));
