import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';

const REASON_LABELS = {
  repeated_line: 'on its last two invoices',
  missing_postage: 'no postage charged',
  usage_without_plan: 'used without a plan',
};

function describeCharge({ description, quantity, unitPrice }, currency) {
  const name = quantity === 1 ? description : `${quantity} × ${description}`;
  return unitPrice ? `${name}, ${formatMoney(unitPrice, currency)}` : name;
}

/** A charge that the run may be missing. Add opens it as a pending item. */
export default function SuggestionRow({ suggestion, onDismiss }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const { key, company, reason, description, quantity, unitPrice } = suggestion;
  const name = `${description} for ${company.name}`;

  function openEditor() {
    navigation.navigate('PendingItemEditor', {
      companyId: company.id,
      suggestionKey: key,
      description,
      quantity,
      unitPrice,
    });
  }

  return (
    <ListRow
      title={describeCharge(suggestion, currency)}
      subtitle={joinDetails(company.name, REASON_LABELS[reason])}
      trailing={
        <Row gap="xxs">
          <Button
            title="Add"
            aria-label={`Add ${name}`}
            variant="tonal"
            compact
            requiresConnection
            onPress={openEditor}
          />
          <IconButton
            icon={X}
            label={`Dismiss ${name}`}
            color="textMuted"
            requiresConnection
            onPress={onDismiss}
          />
        </Row>
      }
    />
  );
}
