import { useNavigation } from '@react-navigation/native';
import Row from '../../ui/Row';
import DeskLogRow from '../DeskLogRow';
import { MailProgressBadges, MailStatusBadge } from './MailBadges';
import { MAIL_TYPES } from './mailLabels';
import MarkCollectedButton from './MarkCollectedButton';

export default function MailLogRow({ notice }) {
  const navigation = useNavigation();
  const isAwaitingPickup =
    notice.status === 'waiting' && !notice.requestedAction;
  return (
    <DeskLogRow
      item={notice}
      details={[
        notice.member.company,
        MAIL_TYPES[notice.type].label,
        notice.sender,
      ]}
      badge={notice.status !== 'waiting' && <MailStatusBadge notice={notice} />}
      footer={
        isAwaitingPickup && (
          <Row>
            <MarkCollectedButton notice={notice} variant="tonal" compact />
          </Row>
        )
      }
      onPress={() =>
        navigation.navigate('DeskMailNotice', { noticeId: notice.id })
      }
    >
      <MailProgressBadges notice={notice} />
    </DeskLogRow>
  );
}
