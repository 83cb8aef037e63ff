import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';

// Below this window width, an icon and two buttons leave too little room for the text.
const MIN_WIDTH_WITH_ICON = 375;
const REASONS = {
  repeated_line: { label: 'on its last two invoices', icon: Repeat },
  missing_postage: { label: 'no postage charged', icon: Truck },
  usage_without_plan: { label: 'used without a plan', icon: Gauge },
};

function describeCharge({ description, quantity, unitPrice }, currency) {
  const name = quantity === 1 ? description : `${quantity} × ${description}`;
  return unitPrice ? `${name}, ${formatMoney(unitPrice, currency)}` : name;
}

/** A charge that the run may be missing. Add opens it as a pending item. */
export default function SuggestionRow({ suggestion, onDismiss }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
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
      icon={hasIcon && REASONS[reason].icon}
      tone="warning"
      title={describeCharge(suggestion, currency)}
      subtitle={joinDetails(company.name, REASONS[reason].label)}
      trailing={
        <Row style={styles.actions}>
          <Button
            title="Add"
            aria-label={`Add ${name}`}
            variant="tonal"
            compact
            requiresConnection
            style={styles.addButton}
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

const styles = StyleSheet.create({
  // Dismiss extends into the row's padding, which leaves more width for the text.
  actions: { gap: 0, marginRight: -spacing.card },
  addButton: { paddingHorizontal: spacing.md },
});
