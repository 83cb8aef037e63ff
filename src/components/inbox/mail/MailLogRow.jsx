import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { sizes, spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { MailProgressBadges, MailStatusBadge } from './MailBadges';
import { MAIL_TYPES } from './mailLabels';
import MarkCollectedButton from './MarkCollectedButton';

export default function MailLogRow({ notice }) {
  const navigation = useNavigation();
  const { member, type, sender, receivedAt } = notice;
  const isWaiting = notice.status === 'waiting';
  return (
    <>
      <Touchable
        onPress={() =>
          navigation.navigate('DeskMailNotice', { noticeId: notice.id })
        }
      >
        <Row gap="md" align="flex-start" style={styles.row}>
          <Avatar member={member} />
          <Column fill gap="xxs">
            <Row>
              <Column fill>
                <Text variant="rowTitle" numberOfLines={2}>
                  {member.name}
                </Text>
              </Column>
              {!isWaiting && <MailStatusBadge notice={notice} />}
            </Row>
            <Caption>
              {joinDetails(
                member.company,
                MAIL_TYPES[type].label,
                sender,
                formatTime(receivedAt),
              )}
            </Caption>
            <MailProgressBadges notice={notice} />
          </Column>
        </Row>
      </Touchable>
      {isWaiting && !notice.requestedAction && (
        <Row style={styles.footer}>
          <MarkCollectedButton notice={notice} variant="tonal" compact />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  footer: {
    paddingLeft: spacing.card + sizes.avatar + spacing.md,
    paddingRight: spacing.card,
    paddingBottom: spacing.md,
  },
});
