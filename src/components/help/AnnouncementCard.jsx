import { useToday } from '../../hooks/useCenterTime';
import { formatDayAndTime } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Text from '../ui/Text';

/** `children` follow the text. */
export default function AnnouncementCard({ announcement, children }) {
  const { title, text, createdAt, authorName = 'Reception' } = announcement;
  const today = useToday();
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="rowTitle" weight="bold">
          {title}
        </Text>
        <Caption>
          {joinDetails(authorName, formatDayAndTime(createdAt, today))}
        </Caption>
      </Column>
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}
