import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useHome } from '../../api/dashboards/home';
import { formatCount } from '../../lib/text';
import CountBadge from '../ui/CountBadge';
import ListRow from '../ui/ListRow';

export default function HelpRow() {
  const navigation = useNavigation();
  const { unreadTicketCount } = useHome().data;
  const unreadProps = unreadTicketCount > 0 && {
    subtitle: formatCount(unreadTicketCount, 'new reply', 'new replies'),
    trailing: <CountBadge count={unreadTicketCount} />,
  };
  return (
    <ListRow
      icon={LifeBuoy}
      title="Help"
      subtitle="Ask or report a problem"
      onPress={() => navigation.navigate('Tickets')}
      {...unreadProps}
    />
  );
}
