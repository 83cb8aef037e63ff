import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { useBillingRun } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { formatCount } from '../../../lib/text';
import { createStyleHook } from '../../../theme';
import { radii, sizes } from '../../../theme/metrics';
import QueryContent from '../../layout/QueryContent';
import Screen from '../../layout/Screen';
import Amount from '../../ui/Amount';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import IconHeading from '../../ui/IconHeading';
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

function UnfinishedRun({ run: { memberCount, processedMemberCount } }) {
  const styles = useStyles();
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
        aria-label="Members done"
        aria-valuemin={0}
        aria-valuemax={memberCount}
        aria-valuenow={processedMemberCount}
      >
        <Text variant="label">
          {processedMemberCount} of {formatCount(memberCount, 'member')}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { flex: processedMemberCount }]} />
          <View style={{ flex: memberCount - processedMemberCount }} />
        </View>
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

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  bar: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
