import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useBillingRun } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { sizes } from '../../../theme/metrics';
import QueryContent from '../../layout/QueryContent';
import Screen from '../../layout/Screen';
import Amount from '../../ui/Amount';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import IconHeading from '../../ui/IconHeading';
import ShareBar from '../../ui/ShareBar';
import Skeleton from '../../ui/Skeleton';
import Text from '../../ui/Text';
import { formatDocumentCounts, hasDocuments } from './runLabels';

export default function BillingProgress({ runId }) {
  const navigation = useNavigation();
  const runQuery = useBillingRun(runId);
  const footer = runQuery.data?.finishedAt && (
    <>
      <Button
        title="See invoices"
        variant="tonal"
        onPress={() => navigation.replace('DeskInvoices')}
      />
      <Button title="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen footer={footer}>
      <QueryContent
        query={runQuery}
        skeleton={<Skeleton blockHeights={[sizes.summaryCard]} />}
      >
        {run =>
          run.finishedAt ? (
            <FinishedRun run={run} />
          ) : (
            <UnfinishedRun run={run} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function UnfinishedRun({ run }) {
  const fraction = run.processedMemberCount / (run.memberCount || 1);
  return (
    <>
      <IconHeading
        icon={FileText}
        title="Issuing invoices"
        message="Billing carries on if you leave this screen."
      />
      <Card
        accessible
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <Text variant="label">{formatDocumentCounts(run)} so far</Text>
        <ShareBar segments={[{ color: 'accent', fraction }]} />
      </Card>
    </>
  );
}

function FinishedRun({ run }) {
  const { currency } = useCenter();
  return (
    <IconHeading
      icon={Check}
      tone="success"
      filled
      title={`${formatDocumentCounts(run)} issued`}
    >
      <Amount amount={run.total} currency={currency} align="center" />
      <Text color="textMuted" align="center">
        {hasDocuments(run)
          ? "They go to each company's billing contacts by e-mail."
          : 'Everyone had already been billed.'}
      </Text>
    </IconHeading>
  );
}
