import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useReportMessage } from '../../../api/community/chat';
import { useWrite } from '../../../hooks/useWrite';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import Footnote from '../../ui/Footnote';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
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
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === reason}
            title={label}
            trailing={
              value === reason ? (
                <Icon icon={CircleCheck} color="primary" />
              ) : (
                <Icon icon={Circle} />
              )
            }
            onPress={() => setReason(value)}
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
