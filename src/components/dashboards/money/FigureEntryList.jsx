import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCenter } from '../../../api/dashboards/home';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { formatDate, formatMonthAndYear } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import QueryList from '../../layout/QueryList';
import EmptyState from '../../ui/EmptyState';
import ListRow from '../../ui/ListRow';
import ListTotal from '../../ui/ListTotal';
import Text from '../../ui/Text';
import { FIGURES } from './moneyLabels';

/** The rows behind one figure. `getRowProps` maps an entry to its `subtitle` and `onPress`. */
export default function FigureEntryList({
  figure,
  month,
  query,
  formatItemCount,
  getItemKey,
  getRowProps,
}) {
  const { currency } = useCenter();
  const { label, definition } = FIGURES[figure];
  const page = query.data;
  useScreenTitle(label);
  return (
    <QueryList
      query={query}
      getItemKey={getItemKey}
      header={
        page?.itemCount > 0 && (
          <ListTotal
            count={joinDetails(
              formatDate(month, 'MMM yyyy'),
              formatItemCount(page.itemCount),
            )}
            total={formatMoney(page.total, currency)}
            caption={definition}
          />
        )
      }
      renderItem={entry => (
        <ListRow
          title={entry.companyName}
          trailing={
            <Text variant="rowTitle">
              {formatMoney(entry.amount, currency)}
            </Text>
          }
          {...getRowProps(entry)}
        />
      )}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={`Nothing in ${formatMonthAndYear(month)}`}
          message={definition}
        />
      }
    />
  );
}
