import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ title, icon, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      style={[
        styles.chip,
        icon && styles.withIcon,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="label" color={color} compact>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.label,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  withIcon: { paddingHorizontal: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
