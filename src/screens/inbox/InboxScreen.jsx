import Headset from 'lucide-react-native/icons/headset';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { StyleSheet } from 'react-native';
import { useHome } from '../../api/dashboards/home';
import MailNoticeList from '../../components/inbox/mail/MailNoticeList';
import PhoneMessageList from '../../components/inbox/phoneMessages/PhoneMessageList';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import SegmentedControl from '../../components/ui/SegmentedControl';

const ACTIONS_BY_SEGMENT = {
  calls: {
    title: 'Call instructions',
    icon: Headset,
    routeName: 'CallInstructions',
  },
  mail: {
    title: 'Mail instructions',
    icon: Mailbox,
    routeName: 'MailInstruction',
  },
};

export default function InboxScreen({ navigation, route }) {
  // A deep link can name any segment.
  const segment = route.params?.segment === 'mail' ? 'mail' : 'calls';
  const action = ACTIONS_BY_SEGMENT[segment];
  const { unreadPhoneMessageCount, unreadMailNoticeCount } = useHome().data;
  const segments = [
    { value: 'calls', label: 'Phone messages', count: unreadPhoneMessageCount },
    { value: 'mail', label: 'Mail', count: unreadMailNoticeCount },
  ];
  return (
    <TabScreen
      title="Inbox"
      action={
        <Button
          title={action.title}
          variant="tonal"
          icon={action.icon}
          compact
          style={styles.action}
          onPress={() => navigation.navigate(action.routeName)}
        />
      }
      header={
        <SegmentedControl
          options={segments}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'calls' ? <PhoneMessageList /> : <MailNoticeList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // With large text, the button wraps and leaves room for the title.
  action: { maxWidth: '65%' },
});
