import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import BottomSheet from '../../ui/BottomSheet';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

/** A billing contact's actions on an invoice line. Open while mounted. */
export default function InvoiceLineSheet({ invoiceId, line, onClose }) {
  const navigation = useNavigation();
  const { id: lineId, month, serviceCode } = line;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <BottomSheet title={line.description} visible onClose={onClose}>
      <RowGroup>
        {serviceCode && (
          <ListRow
            icon={Gauge}
            title="See usage"
            onPress={() => openScreen('UsageEntries', { month, serviceCode })}
          />
        )}
        <ListRow
          icon={MessageCircle}
          title="Question this charge"
          requiresConnection
          onPress={() => openScreen('QuestionCharge', { invoiceId, lineId })}
        />
      </RowGroup>
    </BottomSheet>
  );
}
