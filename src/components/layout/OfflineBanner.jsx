import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useHome } from '../../api/dashboards/home';
import { useToday } from '../../hooks/useCenterTime';
import {
  formatDate,
  formatTime,
  getDatePart,
  getWallClockTime,
} from '../../lib/dates';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function OfflineBanner() {
  const styles = useStyles();
  const today = useToday();
  const { data: home, dataUpdatedAt } = useHome();
  const updatedAt = getWallClockTime(
    dataUpdatedAt,
    home.center.utcOffsetMinutes,
  );
  const updateLabel =
    getDatePart(updatedAt) === today
      ? formatTime(updatedAt)
      : formatDate(updatedAt);
  return (
    <Row accessible role="alert" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={sizes.iconSmall} />
      <Text variant="caption" weight="semibold" color="warning">
        Offline · updated {updateLabel}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { padding: spacing.label, backgroundColor: colors.warningContainer },
}));
