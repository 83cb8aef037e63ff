import { StyleSheet, View } from 'react-native';
import {
  MAIL_TYPES,
  buildOptions,
} from '../../../components/inbox/mail/mailLabels';
import MailLogStatus from '../../../components/inbox/mailLog/MailLogStatus';
import RecipientList from '../../../components/inbox/mailLog/RecipientList';
import SenderFields from '../../../components/inbox/mailLog/SenderFields';
import StickySearchLayout from '../../../components/inbox/mailLog/StickySearchLayout';
import UnloggedMailPrompt from '../../../components/inbox/mailLog/UnloggedMailPrompt';
import { useMailLog } from '../../../components/inbox/mailLog/useMailLog';
import { useRecipientSearch } from '../../../components/inbox/mailLog/useRecipientSearch';
import HeaderAction from '../../../components/layout/HeaderAction';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import CountStepper from '../../../components/ui/CountStepper';
import Row from '../../../components/ui/Row';
import { SearchInput } from '../../../components/ui/SearchField';
import SegmentedControl from '../../../components/ui/SegmentedControl';
import Text from '../../../components/ui/Text';

const MAX_LOGGED_COUNT = 20;

export default function LogMailScreen({ navigation, route }) {
  const memberId = route.params?.memberId;
  const mailLog = useMailLog();
  const search = useRecipientSearch(memberId);
  const { draft, updateDraft } = mailLog;

  function logMail(member) {
    mailLog.logDraft(member);
    search.resetInput();
  }

  return (
    <Screen
      hasOfflineBanner={false}
      header={
        <Column gap="sm">
          <MailLogStatus mailLog={mailLog} />
          <Row gap="xs" align="stretch" wrap>
            <View style={styles.types}>
              <SegmentedControl
                options={buildOptions(MAIL_TYPES)}
                value={draft.type}
                onChange={type => updateDraft({ type })}
              />
            </View>
            <CountStepper
              label="Items"
              value={draft.count}
              max={MAX_LOGGED_COUNT}
              onChange={count => updateDraft({ count })}
            />
          </Row>
        </Column>
      }
    >
      <HeaderAction>
        <Button
          title="Done"
          variant="text"
          compact
          onPress={navigation.goBack}
        />
      </HeaderAction>
      <StickySearchLayout
        fields={
          <>
            <SenderFields mailLog={mailLog} onSenderDone={search.focusInput} />
            <Text variant="label">For</Text>
          </>
        }
        searchInput={
          <SearchInput
            placeholder="Name or company"
            autoFocus={!memberId}
            {...search.inputProps}
          />
        }
        searchText={search.searchText}
      >
        <RecipientList
          query={search.query}
          isRecent={!memberId && !search.searchText}
          mailLog={mailLog}
          onLog={logMail}
        />
      </StickySearchLayout>
      <UnloggedMailPrompt mailLog={mailLog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  types: { flexGrow: 2 },
});
