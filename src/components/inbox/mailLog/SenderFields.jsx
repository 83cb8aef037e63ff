import { View } from 'react-native';
import { useRecentSenders } from '../../../api/inbox/deskMailNotices';
import { searchItems } from '../../../lib/search';
import { MAX_SHORT_TEXT_LENGTH } from '../../../lib/validation';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import ChipRow from '../../ui/ChipRow';
import Column from '../../ui/Column';
import Input from '../../ui/Input';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import MailPhotoButton from './MailPhotoButton';

/** The draft's sender and photo, above the recent senders that match what is typed. */
export default function SenderFields({ mailLog, onSenderDone }) {
  const styles = useStyles();
  const { draft, entries, updateDraft } = mailLog;
  const recentSenders = useRecentSenders().data?.senders;
  const enteredSenders = entries
    .map(entry => entry.sender)
    .filter(Boolean)
    .reverse();
  const senders = [...new Set([...enteredSenders, ...(recentSenders ?? [])])];
  return (
    <>
      <Row>
        <Column fill>
          <Input
            aria-label="Sender"
            placeholder="Sender (optional)"
            value={draft.sender}
            onChangeText={sender => updateDraft({ sender })}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={onSenderDone}
          />
        </Column>
        <MailPhotoButton
          photo={draft.photo}
          onChange={photo => updateDraft({ photo })}
        />
      </Row>
      <ChipRow keyboardShouldPersistTaps="always">
        <Row style={styles.senders}>
          {recentSenders && senders.length === 0 && (
            <Caption compact>Senders that you enter will appear here.</Caption>
          )}
          {searchItems(senders, draft.sender.trim(), sender => [sender]).map(
            sender => (
              <Touchable
                key={sender}
                aria-label={`From ${sender}`}
                onPress={() => updateDraft({ sender })}
                style={styles.chipTarget}
              >
                <View style={styles.chip}>
                  <Text variant="label" color="primary" compact>
                    {sender}
                  </Text>
                </View>
              </Touchable>
            ),
          )}
        </Row>
      </ChipRow>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // A fixed height, so that the recipients stay in place when the senders load or change.
  senders: { height: sizes.touchTarget },
  chipTarget: { height: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
