import Ban from 'lucide-react-native/icons/ban';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

export const DELETED_MESSAGE_LABEL = 'Message deleted';

export default function MessageBubble({ message, isOwn, onPress }) {
  const styles = useStyles();
  if (message.text === null) {
    const placeholder = (
      <Row gap="label" style={[styles.bubble, styles.deleted]}>
        <Icon icon={Ban} size={sizes.iconSmall} />
        <Text color="textMuted">{DELETED_MESSAGE_LABEL}</Text>
      </Row>
    );
    if (isOwn) return placeholder;
    return (
      <Touchable onPress={onPress} onLongPress={onPress}>
        {placeholder}
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={isOwn ? `You: ${message.text}` : message.text}
      disabled={Boolean(message.sendStatus)}
      disabledStyle={null}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'}>{message.text}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bubble: {
    maxWidth: '78%',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: radii.mark },
  received: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radii.mark,
    boxShadow: shadows.card,
  },
  deleted: {
    maxWidth: '100%',
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
}));
