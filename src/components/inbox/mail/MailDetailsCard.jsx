import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import { formatDateTime } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import DetailRow from '../../ui/DetailRow';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import Photo from '../../ui/Photo';
import RowGroup from '../../ui/RowGroup';
import Touchable from '../../ui/Touchable';
import { MailStatusBadge } from './MailBadges';
import { MAIL_TYPES, getMailTone } from './mailLabels';

const CLOSING_LABELS = {
  collected: 'Picked up',
  forwarded: 'Sent on',
  discarded: 'Thrown away',
};

export default function MailDetailsCard({ notice, onOpenPhoto }) {
  const { icon, label } = MAIL_TYPES[notice.type];
  return (
    <RowGroup
      header={
        notice.photoUrl && (
          <MailPhoto photoUrl={notice.photoUrl} onPress={onOpenPhoto} />
        )
      }
    >
      <ListRow
        icon={icon}
        tone={getMailTone(notice)}
        title={label}
        trailing={<MailStatusBadge notice={notice} />}
      />
      <DetailRow label="From" value={notice.sender ?? 'Not noted'} />
      <DetailRow label="Received" value={formatDateTime(notice.receivedAt)} />
      {notice.closedAt && (
        <DetailRow
          label={CLOSING_LABELS[notice.status]}
          value={formatDateTime(notice.closedAt)}
        />
      )}
      {notice.status === 'forwarded' && (
        <DetailRow label="To" value={notice.forwardAddress} />
      )}
      {notice.trackingNumber && (
        <DetailRow label="Tracking" value={notice.trackingNumber} />
      )}
    </RowGroup>
  );
}

function MailPhoto({ photoUrl, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="View photo" onPress={onPress}>
      <Photo photoUrl={photoUrl} style={styles.photo} />
      <View style={styles.zoomHint}>
        <Icon icon={Maximize2} color="text" size={sizes.iconSmall} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: {
    aspectRatio: 16 / 9,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.divider,
  },
  zoomHint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
