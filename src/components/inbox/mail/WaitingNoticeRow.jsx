import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate, formatTime, getDatePart } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { MailProgressBadges } from './MailBadges';
import { MAIL_TYPES } from './mailLabels';

export default function WaitingNoticeRow({ notice }) {
  const navigation = useNavigation();
  const isToday = useToday() === getDatePart(notice.receivedAt);
  const { icon, label } = MAIL_TYPES[notice.type];
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('DeskMailNotice', { noticeId: notice.id })
      }
      style={styles.row}
    >
      <Icon icon={icon} />
      <Column fill>
        <Text variant="label" weight="regular">
          {joinDetails(label, notice.sender)}
        </Text>
        <MailProgressBadges notice={notice} />
      </Column>
      <Caption>
        {isToday
          ? formatTime(notice.receivedAt)
          : formatDate(notice.receivedAt)}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
});
