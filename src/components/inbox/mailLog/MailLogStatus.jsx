import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeskMailNotice } from '../../../api/inbox/deskMailNotices';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { joinDetails } from '../../../lib/text';
import { useIsOnline } from '../../../stores/connectivityStore';
import { useTheme } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { describeRequest } from '../mail/mailLabels';
import FailedEntriesSheet from './FailedEntriesSheet';
import { countItems, describeEntry, describeFailure } from './logEntries';

/** Reports a failed entry first, then being offline, an entry in flight, and the last confirmed one. */
export default function MailLogStatus({ mailLog }) {
  const isOnline = useIsOnline();
  const listEntries = status =>
    mailLog.entries.filter(entry => entry.status === status);
  const failedEntries = listEntries('failed');
  const sendingEntries = listEntries('sending');
  const loggedEntries = listEntries('logged');
  if (failedEntries.length > 0)
    return (
      <FailureLine
        entries={failedEntries}
        mailLog={mailLog}
        isOnline={isOnline}
      />
    );
  if (!isOnline)
    return (
      <StatusLine
        tone="warning"
        icon={WifiOff}
        title="Offline."
        message="Reconnect to log mail."
      />
    );
  if (sendingEntries.length > 0)
    return (
      <StatusLine
        tone="info"
        icon={Clock}
        title="Sending"
        message={describeEntries(sendingEntries)}
      />
    );
  if (loggedEntries.length > 0) return <SuccessLine entries={loggedEntries} />;
  return (
    <StatusLine
      tone="neutral"
      icon={Info}
      title="Nothing logged yet."
      message="Tap who it's for."
    />
  );
}

function describeEntries(entries) {
  const lastText = describeEntry(entries.at(-1));
  return entries.length === 1
    ? lastText
    : `${lastText} and ${countItems(entries.slice(0, -1))} more`;
}

function FailureLine({ entries, mailLog, isOnline }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StatusLine
        tone="error"
        icon={CircleAlert}
        title={`${isOnline ? '' : 'Offline. '}${describeFailure(entries.at(-1))}:`}
        message={describeEntries(entries)}
        actionTitle="Review"
        onAction={() => setIsSheetOpen(true)}
      />
      <FailedEntriesSheet
        entries={entries}
        visible={isSheetOpen}
        onRetry={mailLog.submitEntry}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function SuccessLine({ entries }) {
  const navigation = useNavigation();
  const { count, member, notice } = entries.at(-1);
  // An edit can change the type or the member of a single item.
  const savedNotice = useDeskMailNotice(notice.id).data;
  const mail = count === 1 && savedNotice ? savedNotice : { ...notice, member };

  function openEditor() {
    if (count === 1) navigation.navigate('EditMail', { noticeId: notice.id });
    else navigation.navigate('DeskMailNotices', { memberId: member.id });
  }

  return (
    <StatusLine
      tone="success"
      icon={Check}
      title={`${countItems(entries)} logged.`}
      message={joinDetails(
        `Last: ${describeEntry({ ...mail, count })}`,
        mail.requestedAction && describeRequest(mail),
      )}
      actionTitle="Edit"
      onAction={openEditor}
    />
  );
}

function StatusLine({ tone, icon, title, message, actionTitle, onAction }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  useAnnouncement(`${title} ${message}`);
  return (
    <Row style={[styles.line, { backgroundColor }]}>
      <Icon icon={icon} color={tone === 'neutral' ? 'textMuted' : tone} />
      <Column fill>
        <Text variant="caption" numberOfLines={2} compact style={{ color }}>
          <Text variant="caption" weight="bold" compact style={{ color }}>
            {title}
          </Text>
          {` ${message}`}
        </Text>
      </Column>
      {actionTitle && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" compact style={{ color }}>
            {actionTitle}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the recipients stay in place when the status changes.
  line: {
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  action: {
    minWidth: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
