import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useBillingPreview } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { sizes } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import Screen from '../../layout/Screen';
import EmptyState from '../../ui/EmptyState';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import Skeleton from '../../ui/Skeleton';
import BillingSummary from './BillingSummary';
import CompanyChargesSheet from './CompanyChargesSheet';
import DismissSuggestionDialog from './DismissSuggestionDialog';
import ExceptionRow from './ExceptionRow';
import { formatPreviousMonth, hasDocuments } from './runLabels';
import StartRunButton from './StartRunButton';
import SuggestionRow from './SuggestionRow';
import UnchangedCompaniesSheet from './UnchangedCompaniesSheet';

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
  const { suggestions = [], exceptions = [], unchanged = [] } = preview ?? {};
  const hasCompanies = exceptions.length > 0 || unchanged.length > 0;

  function renderRow({ suggestion, exception }) {
    if (suggestion)
      return (
        <SuggestionRow
          suggestion={suggestion}
          onDismiss={() => setSuggestionToDismiss(suggestion)}
        />
      );
    return (
      <ExceptionRow
        item={exception}
        isExcluded={exclusions.hasCompany(exception.company)}
        onPress={() => setOpenCompany(exception.company)}
      />
    );
  }

  return (
    <Screen
      header={header}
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
        header={
          hasCompanies ? (
            <BillingSummary
              preview={preview}
              onDueDateChange={setDueDate}
              onOpenRun={onOpenRun}
            />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              tone="success"
              title="Nothing left to bill"
              message="Every fee for this month is invoiced. New extras and charges go on the next invoice."
            />
          )
        }
        items={[
          ...suggestions.map(suggestion => ({
            id: suggestion.key,
            suggestion,
          })),
          ...exceptions.map(exception => ({
            id: exception.company.id,
            exception,
          })),
        ]}
        getSectionTitle={row =>
          row.suggestion
            ? `Possibly missing · ${suggestions.length}`
            : `Different from ${formatPreviousMonth(month)} · ${exceptions.length}`
        }
        renderItem={renderRow}
        footer={
          unchanged.length > 0 && (
            <UnchangedCompaniesRow preview={preview} exclusions={exclusions} />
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

function UnchangedCompaniesRow({ preview, exclusions }) {
  const { currency } = useCenter();
  const [isOpen, setIsOpen] = useState(false);
  const { month, unchanged, unchangedTotal } = preview;
  const previousMonth = formatPreviousMonth(month);
  const excludedCount = unchanged.filter(item =>
    exclusions.hasCompany(item.company),
  ).length;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Check}
          tone="success"
          title={`${unchanged.length} with the same fees as ${previousMonth}`}
          subtitle={joinDetails(
            formatMoney(unchangedTotal, currency),
            excludedCount > 0 && `${excludedCount} left out`,
          )}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <UnchangedCompaniesSheet
          previousMonthName={previousMonth}
          items={unchanged}
          exclusions={exclusions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
