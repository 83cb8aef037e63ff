import { useNavigation } from '@react-navigation/native';
import {
  useReopenReport,
  useResolveReport,
} from '../../api/community/deskReports';
import { formatDate, formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import CellRow from '../ui/CellRow';
import Column from '../ui/Column';
import MutationButton from '../ui/MutationButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import MessageQuote from './chat/MessageQuote';
import { REPORT_REASON_LABELS } from './reportReasons';

export default function ReportCard({ report }) {
  const navigation = useNavigation();
  const resolveReport = useResolveReport();
  const reopenReport = useReopenReport();

  return (
    <Card>
      <Row gap="md">
        <Avatar member={report.sender} />
        <Column fill>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="rowTitle">{report.sender.name}</Text>
            <Badge
              label={REPORT_REASON_LABELS[report.reason]}
              tone={report.resolvedAt ? 'neutral' : 'error'}
            />
          </Row>
          <Caption>
            {joinDetails(report.sender.company, formatDateTime(report.sentAt))}
          </Caption>
        </Column>
      </Row>
      <MessageQuote text={report.text} />
      <Caption>
        Reported by {report.reporter.name} ({report.reporter.company}) on{' '}
        {formatDate(report.createdAt)}
      </Caption>
      <CellRow>
        <Button
          title="View sender"
          aria-label={`View sender: ${report.sender.name}`}
          variant="outline"
          compact
          onPress={() =>
            navigation.navigate('DeskMember', { memberId: report.sender.id })
          }
        />
        {!report.resolvedAt && (
          <MutationButton
            title="Resolve"
            aria-label={`Resolve: ${report.sender.name}`}
            variant="tonal"
            compact
            mutation={resolveReport}
            variables={report.id}
            successMessage="Report resolved"
            undo={() => reopenReport.mutateAsync(report.id)}
          />
        )}
      </CellRow>
    </Card>
  );
}
