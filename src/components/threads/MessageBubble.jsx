import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export const DELETED_MESSAGE_LABEL = 'Message deleted';

/** A screen reader says `senderLabel` before the text. Without `onPress`, the text can be selected. */
export default function MessageBubble({
  message,
  isOwn,
  senderLabel = isOwn && 'You',
  onPress,
}) {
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
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    disabled: Boolean(message.sendStatus),
    disabledStyle: null,
    onPress,
    onLongPress: onPress,
  };
  return (
    <Container
      accessible
      aria-label={
        senderLabel ? `${senderLabel}: ${message.text}` : message.text
      }
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
      {...pressProps}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'} selectable={!onPress}>
        {message.text}
      </Text>
    </Container>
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
