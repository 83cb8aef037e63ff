import Headset from 'lucide-react-native/icons/headset';
import { StyleSheet } from 'react-native';
import { useHome } from '../../api/dashboards/home';
import MailNoticeList from '../../components/inbox/mail/MailNoticeList';
import PhoneMessageList from '../../components/inbox/phoneMessages/PhoneMessageList';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import SegmentedControl from '../../components/ui/SegmentedControl';

export default function InboxScreen({ navigation, route }) {
  const segment = route.params?.segment ?? 'calls';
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
          title="Call instructions"
          variant="tonal"
          icon={Headset}
          compact
          style={styles.action}
          onPress={() => navigation.navigate('CallInstructions')}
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
