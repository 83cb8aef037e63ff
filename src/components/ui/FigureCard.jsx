import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Up to four `figures` of `{ value, label, color?, icon?, onPress? }` in equal columns. If one overflows
 * its column, all are sized by their content, and wrap where one line is too narrow.
 */
export default function FigureCard({ figures }) {
  const styles = useStyles();
  const [hasWrapped, setHasWrapped] = useState(false);
  // The total is below 100%, so that rounding cannot wrap the last cell.
  const equalWidthStyle = { minWidth: `${99.9 / figures.length}%` };

  function detectWrap({ nativeEvent }) {
    if (nativeEvent.layout.y > 0) setHasWrapped(true);
  }

  return (
    <Card>
      <View style={styles.clip}>
        <View style={styles.cells}>
          {figures.map(figure => (
            <FigureCell
              key={figure.label}
              style={[styles.cell, !hasWrapped && equalWidthStyle]}
              onLayout={detectWrap}
              {...figure}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

function FigureCell({ value, label, color, icon, onPress, ...props }) {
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
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...props}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  clip: { overflow: 'hidden' },
  // The negative margins clip the first cell's divider and the last cell's padding in each line.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginLeft: -spacing.sm - sizes.border,
    marginRight: -spacing.xs,
  },
  cell: {
    flexGrow: 1,
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.divider,
  },
}));
