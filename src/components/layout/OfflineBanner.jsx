import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCenter } from '../../api/dashboards/home';
import { useToday } from '../../hooks/useCenterTime';
import {
  formatDate,
  formatTime,
  getDatePart,
  getWallClockTime,
} from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** `updatedAt` is the timestamp of the screen's data, or null if it shows none. */
export default function OfflineBanner({ updatedAt }) {
  const styles = useStyles();
  const today = useToday();
  const { utcOffsetMinutes } = useCenter();

  function describeUpdate() {
    const time = getWallClockTime(updatedAt, utcOffsetMinutes);
    return `updated ${getDatePart(time) === today ? formatTime(time) : formatDate(time)}`;
  }

  return (
    <Row accessible role="alert" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={sizes.iconSmall} />
      <Text variant="caption" weight="semibold" color="warning">
        {joinDetails('Offline', updatedAt && describeUpdate())}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { padding: spacing.label, backgroundColor: colors.warningContainer },
}));
