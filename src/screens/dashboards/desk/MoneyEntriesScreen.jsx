import { useMoneyEntries } from '../../../api/dashboards/deskMoney';
import { PAYMENT_METHODS } from '../../../components/billing/payments/paymentLabels';
import FigureEntryList from '../../../components/dashboards/money/FigureEntryList';
import Screen from '../../../components/layout/Screen';
import { formatDate } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';

function describeEntry(entry) {
  return joinDetails(
    entry.isReversal && 'Reversal',
    entry.invoiceNumber ??
      PAYMENT_METHODS[entry.method]?.label ??
      'Released to credit',
    formatDate(entry.occurredAt),
    // A card payment's reference is the provider's long id.
    entry.method !== 'card' && entry.reference,
  );
}

export default function MoneyEntriesScreen({ navigation, route }) {
  const { figure, month } = route.params;
  const entriesQuery = useMoneyEntries(figure, month);

  function openEntry({ id, invoiceId }) {
    if (invoiceId) navigation.navigate('DeskInvoice', { invoiceId });
    else navigation.navigate('Receipt', { movementId: id });
  }

  return (
    <Screen>
      <FigureEntryList
        figure={figure}
        month={month}
        query={entriesQuery}
        formatItemCount={count => formatCount(count, 'entry', 'entries')}
        getItemKey={({ id, isReversal }) => `${id}:${isReversal}`}
        getRowProps={entry => ({
          subtitle: describeEntry(entry),
          onPress: () => openEntry(entry),
        })}
      />
    </Screen>
  );
}
