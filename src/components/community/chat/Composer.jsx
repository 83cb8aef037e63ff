import { randomUUID } from 'expo-crypto';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput } from 'react-native';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast } from '../../../hooks/toasts';
import { MAX_LONG_TEXT_LENGTH } from '../../../lib/validation';
import { setDraft, useDraft } from '../../../stores/chatOutboxStore';
import {
  useIsSocketConnected,
  useIsSocketLimitReached,
} from '../../../stores/socketStore';
import { createStyleHook, useTheme } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import Callout from '../../ui/Callout';
import Footnote from '../../ui/Footnote';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';

export default function Composer({ partnerId }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const isConnected = useIsSocketConnected();
  const isLimitReached = useIsSocketLimitReached();
  const sendMessage = useSendMessage(partnerId);
  const draft = useDraft(partnerId);
  const text = draft.trim();
  const isTooLong = text.length > MAX_LONG_TEXT_LENGTH;

  function sendDraft() {
    sendMessage
      .mutateAsync({ clientMessageId: randomUUID(), text })
      .catch(showErrorToast);
    setDraft(partnerId, '');
  }

  return (
    <>
      {!isConnected && (
        <Footnote>
          {isLimitReached
            ? getErrorMessage({ code: 'too_many_sockets' })
            : 'Waiting for a connection…'}
        </Footnote>
      )}
      {isTooLong && (
        <Callout
          tone="error"
          message={`A message can have up to ${MAX_LONG_TEXT_LENGTH} characters.`}
        />
      )}
      <Row align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          editable={isConnected}
          value={draft}
          onChangeText={value => setDraft(partnerId, value)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          color="onPrimary"
          disabled={!isConnected || text === '' || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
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
