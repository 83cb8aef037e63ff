import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, useWindowDimensions } from 'react-native';
import { MAX_LONG_TEXT_LENGTH } from '../../lib/validation';
import { setDraft, useDraft } from '../../stores/chatOutboxStore';
import { createStyleHook, useTheme } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import Callout from '../ui/Callout';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

/** Edits the stored draft of `threadId`. `onSend` gets the trimmed text, and clears the draft itself. */
export default function Composer({
  threadId,
  placeholder = 'Message',
  canSend = true,
  leading,
  sendButtonProps,
  onSend,
}) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const draft = useDraft(threadId);
  const text = draft.trim();
  const isTooLong = text.length > MAX_LONG_TEXT_LENGTH;
  const { fontScale } = useWindowDimensions();
  const singleLineHeight =
    typography.body.lineHeight * fontScale + 2 * spacing.md;

  return (
    <>
      {isTooLong && (
        <Callout
          tone="error"
          message={`A message can have up to ${MAX_LONG_TEXT_LENGTH} characters.`}
        />
      )}
      <Row align="flex-end">
        {leading}
        <TextInput
          aria-label="Message"
          placeholder={placeholder}
          multiline
          value={draft}
          onChangeText={value => setDraft(threadId, value)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          // Not `numberOfLines`: once that is removed again, Android shows one line of any text.
          style={[styles.input, draft === '' && { height: singleLineHeight }]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          color="onPrimary"
          disabled={!canSend || text === '' || isTooLong}
          onPress={() => onSend(text)}
          style={styles.sendButton}
          {...sendButtonProps}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.multilineInput,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: { backgroundColor: colors.primary },
}));
