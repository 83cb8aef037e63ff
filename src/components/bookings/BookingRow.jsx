import Repeat from 'lucide-react-native/icons/repeat';
import { formatTimeRange } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { sizes } from '../../theme/metrics';
import Caption from '../ui/Caption';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';

export default function BookingRow({ booking, ...rowProps }) {
  return (
    <ListRow
      title={booking.title}
      subtitle={joinDetails(formatTimeRange(booking), booking.room.name)}
      {...rowProps}
    >
      {booking.seriesId && (
        <Row gap="xs">
          <Icon icon={Repeat} size={sizes.iconSmall} />
          <Caption>Weekly</Caption>
        </Row>
      )}
    </ListRow>
  );
}
