import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate, formatMonthName } from '../../../lib/dates';
import { isZeroAmount } from '../../../lib/money';
import { sizes, spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import CalendarSheet from '../../ui/CalendarSheet';
import Callout from '../../ui/Callout';
import Footnote from '../../ui/Footnote';
import Icon from '../../ui/Icon';
import SummaryCard from '../../ui/SummaryCard';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import {
  formatDifference,
  formatDocumentCounts,
  formatPreviousMonth,
  hasDocuments,
} from './runLabels';

function describeDifference({ difference, month }, currency) {
  const previousMonth = formatPreviousMonth(month);
  const monthName = formatMonthName(month);
  if (isZeroAmount(difference))
    return `${monthName} comes to the same as ${previousMonth}`;
  return `${monthName} comes to ${formatDifference(difference, currency)} than ${previousMonth}`;
}

export default function BillingSummary({
  preview,
  onDueDateChange,
  onOpenRun,
}) {
  const { currency } = useCenter();
  const { total, runningRunId } = preview;
  return (
    <>
      {runningRunId && (
        <Callout tone="info" message="This month is being billed right now.">
          <Button
            title="See progress"
            variant="outline"
            compact
            onPress={() => onOpenRun(runningRunId)}
          />
        </Callout>
      )}
      <SummaryCard label="Ready to issue" amount={total} currency={currency}>
        {preview.invoiceCount > 0 ? (
          <DueDateButton preview={preview} onChange={onDueDateChange} />
        ) : (
          <Text variant="caption" weight="semibold" color="onGradient">
            {hasDocuments(preview)
              ? formatDocumentCounts(preview)
              : 'Everyone is left out'}
          </Text>
        )}
      </SummaryCard>
      <Footnote>{describeDifference(preview, currency)}</Footnote>
    </>
  );
}

function DueDateButton({ preview, onChange }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = `${formatDocumentCounts(preview)} · due ${formatDate(preview.dueDate)}`;
  return (
    <>
      <Touchable
        aria-label={`Change the due date: ${text}`}
        requiresConnection
        style={styles.dueDate}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" weight="semibold" color="onGradient">
          {text}
        </Text>
        <Icon icon={Pencil} color="onGradient" size={sizes.iconSmall} />
      </Touchable>
      <CalendarSheet
        title="Due date"
        visible={isOpen}
        date={preview.dueDate}
        minDate={today}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the space around the text.
  dueDate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
});
