import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import X from 'lucide-react-native/icons/x';
import { useSetAnnouncementDismissed } from '../../api/help/announcements';
import { showErrorToast } from '../../hooks/toasts';
import { useToday } from '../../hooks/useCenterTime';
import { useWrite } from '../../hooks/useWrite';
import { isAnnouncementCurrent } from '../../lib/announcements';
import { formatTimeOrDay } from '../../lib/dates';
import { useNow } from '../../stores/clockStore';
import { createStyleHook } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function HomeAnnouncements({ announcements }) {
  const now = useNow();
  return announcements
    .filter(announcement => isAnnouncementCurrent(announcement, now))
    .map(announcement => (
      <AnnouncementBanner key={announcement.id} announcement={announcement} />
    ));
}

function AnnouncementBanner({ announcement: { id, title, text, createdAt } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const setDismissed = useSetAnnouncementDismissed(id);
  const { startWrite, isPending } = useWrite();
  const dismissal = {
    title: 'Dismiss announcement',
    send: () => setDismissed.mutateAsync(true),
    successMessage: 'Announcement dismissed',
    undo: () => setDismissed.mutateAsync(false),
    onError: showErrorToast,
  };

  return (
    <Row gap="xxs" align="flex-start" style={styles.banner}>
      <Touchable
        onPress={() => navigation.navigate('Announcements')}
        style={styles.content}
      >
        <Icon icon={Megaphone} color="info" />
        <Column fill gap="xxs">
          <Text variant="label" weight="bold" color="info" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="label" weight="regular" color="info" numberOfLines={2}>
            {text}
          </Text>
          <Text variant="caption" color="info">
            Reception, {formatTimeOrDay(createdAt, today)}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={X}
        label={`Dismiss ${title}`}
        color="info"
        requiresConnection
        loading={isPending}
        onPress={() => startWrite(dismissal)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  banner: {
    borderRadius: radii.input,
    backgroundColor: tones.info.backgroundColor,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
}));
