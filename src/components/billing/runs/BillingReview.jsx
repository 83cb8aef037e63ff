import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useBillingPreview } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney } from '../../../lib/money';
import { searchItems } from '../../../lib/search';
import { joinDetails } from '../../../lib/text';
import { sizes } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import Screen from '../../layout/Screen';
import EmptyState from '../../ui/EmptyState';
import Footnote from '../../ui/Footnote';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SearchField from '../../ui/SearchField';
import Skeleton from '../../ui/Skeleton';
import BillingSummary from './BillingSummary';
import CompanyChargesSheet from './CompanyChargesSheet';
import DismissSuggestionDialog from './DismissSuggestionDialog';
import RunCompanyRow from './RunCompanyRow';
import { formatPreviousMonth, hasDocuments } from './runLabels';
import StartRunButton from './StartRunButton';
import SuggestionRow from './SuggestionRow';

// A shorter list is quicker to read than to search.
const MIN_SEARCHABLE_COUNT = 10;

/** Each row has an `id`, a `sectionTitle`, and a `suggestion` or an `item`. */
function listRows(
  { month, suggestions, exceptions, unchanged },
  searchText,
  listsUnchanged,
) {
  const previousMonth = formatPreviousMonth(month);
  const buildRow = sectionTitle => item => ({
    id: item.company.id,
    sectionTitle,
    item,
  });
  const rows = [
    ...suggestions.map(suggestion => ({
      id: suggestion.key,
      sectionTitle: joinDetails(
        'Possibly missing',
        !searchText && String(suggestions.length),
      ),
      suggestion,
    })),
    ...exceptions.map(
      buildRow(
        joinDetails(
          `Different from ${previousMonth}`,
          !searchText && String(exceptions.length),
        ),
      ),
    ),
    ...(listsUnchanged ? unchanged : []).map(
      buildRow(`Same fees as ${previousMonth}`),
    ),
  ];
  return searchItems(rows, searchText, row => [
    (row.suggestion ?? row.item).company.name,
  ]);
}

/** The preview of a billing run: its total, possibly missing charges, the exceptions, then the other companies. */
export default function BillingReview({
  month,
  exclusions,
  header,
  onOpenRun,
}) {
  const today = useToday();
  const [dueDate, setDueDate] = useState(null);
  const request = {
    month,
    excludedCompanyIds: exclusions.companyIds,
    // A chosen date can pass while the screen is open, and the server refuses a past one.
    dueDate: dueDate && dueDate < today ? today : dueDate,
  };
  const previewQuery = useBillingPreview(request);
  const preview = previewQuery.data;
  const [openCompany, setOpenCompany] = useState(null);
  const [suggestionToDismiss, setSuggestionToDismiss] = useState(null);
  const { exceptions = [], unchanged = [] } = preview ?? {};
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const listsUnchanged = isExpanded || Boolean(searchText);
  const isSearchable =
    listsUnchanged || exceptions.length >= MIN_SEARCHABLE_COUNT;

  function renderRow({ suggestion, item }) {
    if (suggestion)
      return (
        <SuggestionRow
          suggestion={suggestion}
          onDismiss={() => setSuggestionToDismiss(suggestion)}
        />
      );
    return (
      <RunCompanyRow
        item={item}
        isExcluded={exclusions.hasCompany(item.company)}
        onPress={() => setOpenCompany(item.company)}
      />
    );
  }

  function renderSummary() {
    if (exceptions.length === 0 && unchanged.length === 0)
      return (
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title="Nothing left to bill"
          message="Every fee for this month is invoiced. New extras and charges go on the next invoice."
        />
      );
    return (
      <BillingSummary
        preview={preview}
        onDueDateChange={setDueDate}
        onOpenRun={onOpenRun}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          {header}
          {isSearchable && (
            <SearchField
              placeholder="Find a company"
              onSearch={setSearchText}
            />
          )}
        </>
      }
      footer={
        preview &&
        hasDocuments(preview) && (
          <StartRunButton
            previewQuery={previewQuery}
            request={request}
            onStart={onOpenRun}
          />
        )
      }
    >
      <QueryList
        query={previewQuery}
        skeleton={<Skeleton blockHeights={[sizes.summaryCard]} rowCount={4} />}
        header={!searchText && renderSummary()}
        items={preview && listRows(preview, searchText, listsUnchanged)}
        getSectionTitle={row => row.sectionTitle}
        emptyState={
          Boolean(searchText) && (
            <Footnote>No company here matches that search.</Footnote>
          )
        }
        renderItem={renderRow}
        footer={
          !listsUnchanged &&
          unchanged.length > 0 && (
            <UnchangedCompaniesRow
              preview={preview}
              exclusions={exclusions}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      {openCompany && (
        <CompanyChargesSheet
          company={openCompany}
          month={month}
          exclusions={exclusions}
          onClose={() => setOpenCompany(null)}
        />
      )}
      {suggestionToDismiss && (
        <DismissSuggestionDialog
          suggestion={suggestionToDismiss}
          onClose={() => setSuggestionToDismiss(null)}
        />
      )}
    </Screen>
  );
}

function UnchangedCompaniesRow({ preview, exclusions, onPress }) {
  const { currency } = useCenter();
  const { month, unchanged, unchangedTotal } = preview;
  const previousMonth = formatPreviousMonth(month);
  const excludedCount = unchanged.filter(item =>
    exclusions.hasCompany(item.company),
  ).length;
  return (
    <RowGroup>
      <ListRow
        icon={Check}
        tone="success"
        title={`${unchanged.length} with the same fees as ${previousMonth}`}
        subtitle={joinDetails(
          formatMoney(unchangedTotal, currency),
          excludedCount > 0 && `${excludedCount} left out`,
        )}
        onPress={onPress}
      />
    </RowGroup>
  );
}
