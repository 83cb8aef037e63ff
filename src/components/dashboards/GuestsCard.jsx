import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export default function GuestsCard({ expectedCount }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Ticket} />}
        title="Your guests"
        subtitle={
          expectedCount > 0
            ? `${expectedCount} expected`
            : "Tell reception who's coming"
        }
        onPress={() => navigation.navigate('Guests')}
      />
    </RowGroup>
  );
}
