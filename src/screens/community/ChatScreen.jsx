import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThread } from '../../api/community/chat';
import { usePublicProfile } from '../../api/community/directory';
import ChatHeader from '../../components/community/chat/ChatHeader';
import Composer from '../../components/community/chat/Composer';
import MessageList from '../../components/community/chat/MessageList';
import MessagingGuard from '../../components/community/MessagingGuard';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';

export default function ChatScreen({ route }) {
  const { memberId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const partnerQuery = usePublicProfile(memberId);
  const threadQuery = useThread(memberId);
  const partner = partnerQuery.data;

  // The key resets the screen's state when a push opens another member's chat in it.
  return (
    <Screen key={memberId}>
      {partner && <ChatHeader partner={partner} />}
      {partner && threadQuery.data ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          // The keyboard covers the home indicator, so the footer's inset goes behind it.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.content}
        >
          <MessageList partner={partner} threadQuery={threadQuery} />
          <View
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <MessagingGuard member={partner}>
              <Composer partnerId={partner.id} />
            </MessagingGuard>
          </View>
        </KeyboardAvoidingView>
      ) : (
        <ScrollContent>
          <QueryFallback query={partner ? threadQuery : partnerQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
