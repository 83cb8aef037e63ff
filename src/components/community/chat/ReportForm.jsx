import { useState } from 'react';
import { useReportMessage } from '../../../api/community/chat';
import { useWrite } from '../../../hooks/useWrite';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import Footnote from '../../ui/Footnote';
import OptionRow from '../../ui/OptionRow';
import RowGroup from '../../ui/RowGroup';
import { REPORT_REASON_LABELS } from '../reportReasons';

export default function ReportForm({ messageId, onReported }) {
  const [reason, setReason] = useState(null);
  const reportMessage = useReportMessage(messageId);
  const { startWrite, isPending, error } = useWrite();
  const reportWrite = {
    title: 'Send report',
    send: () => reportMessage.mutateAsync({ reason }),
    successMessage: ({ hasReviewer }) =>
      hasReviewer
        ? 'Reported to reception'
        : 'Report saved, but reception has no other staff to read it yet',
    onSuccess: onReported,
  };

  return (
    <>
      <RowGroup>
        {Object.entries(REPORT_REASON_LABELS).map(([value, label]) => (
          <OptionRow
            key={value}
            option={{ value, label }}
            selectedValue={reason}
            onSelect={setReason}
          />
        ))}
      </RowGroup>
      <Footnote>Reception sees this message and no other.</Footnote>
      <ErrorCallout error={error} />
      <Button
        title="Send report"
        disabled={reason === null}
        loading={isPending}
        requiresConnection
        onPress={() => startWrite(reportWrite)}
      />
    </>
  );
}
