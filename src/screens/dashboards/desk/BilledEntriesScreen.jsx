import { useBilledEntries } from '../../../api/dashboards/deskMoney';
import FigureEntryList from '../../../components/dashboards/money/FigureEntryList';
import { FIGURES } from '../../../components/dashboards/money/moneyLabels';
import Screen from '../../../components/layout/Screen';
import Caption from '../../../components/ui/Caption';
import { formatDate } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';

export default function BilledEntriesScreen({ navigation, route }) {
  const { figure, month } = route.params;
  const entriesQuery = useBilledEntries(figure, month);

  function openDocument({ documentType, documentId }) {
    if (documentType === 'invoice')
      navigation.navigate('DeskInvoice', { invoiceId: documentId });
    else navigation.navigate('CreditNote', { creditNoteId: documentId });
  }

  return (
    <Screen>
      <FigureEntryList
        figure={figure}
        month={month}
        query={entriesQuery}
        formatItemCount={count => formatCount(count, FIGURES[figure].noun)}
        getRowProps={entry => ({
          subtitle: entry.description,
          children: (
            <Caption>
              {joinDetails(entry.number, formatDate(entry.issuedAt))}
            </Caption>
          ),
          onPress: () => openDocument(entry),
        })}
      />
    </Screen>
  );
}
