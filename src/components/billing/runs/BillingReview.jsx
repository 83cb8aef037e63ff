import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useBillingPreview } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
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
import ExceptionRow from './ExceptionRow';
import MemberChargesSheet from './MemberChargesSheet';
import StartRunButton from './StartRunButton';
import UnchangedMembersSheet from './UnchangedMembersSheet';

/** The preview of a billing run: its total, the exceptions, then the members with nothing new. */
export default function BillingReview({
  month,
  exclusions,
  header,
  onOpenRun,
}) {
  const request = { month, excludedMemberIds: exclusions.memberIds };
  const previewQuery = useBillingPreview(request);
  const preview = previewQuery.data;
  const [openMember, setOpenMember] = useState(null);
  const [isUnchangedOpen, setIsUnchangedOpen] = useState(false);

  const exceptions = preview?.exceptions ?? [];
  const hasUnchanged = preview?.unchanged.length > 0;

  return (
    <Screen
      header={header}
      footer={
        preview?.invoiceCount > 0 && (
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
          (exceptions.length > 0 || hasUnchanged) && (
            <BillingSummary preview={preview} onOpenRun={onOpenRun} />
          )
        }
        items={exceptions}
        getItemKey={item => item.member.id}
        getSectionTitle={() =>
          exceptions.length === 1
            ? 'Check this one'
            : `Check these ${exceptions.length}`
        }
        renderItem={item => (
          <ExceptionRow
            item={item}
            isExcluded={exclusions.hasMember(item.member)}
            onOpenCharges={setOpenMember}
          />
        )}
        footer={
          hasUnchanged && (
            <UnchangedMembersRow
              preview={preview}
              exclusions={exclusions}
              onPress={() => setIsUnchangedOpen(true)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title="Nothing left to bill"
            message="Every plan fee for this month is invoiced. New extras go on the next invoice."
          />
        }
      />
      {openMember && (
        <MemberChargesSheet
          member={openMember}
          month={month}
          exclusions={exclusions}
          onClose={() => setOpenMember(null)}
        />
      )}
      {preview && isUnchangedOpen && (
        <UnchangedMembersSheet
          items={preview.unchanged}
          exclusions={exclusions}
          onClose={() => setIsUnchangedOpen(false)}
        />
      )}
    </Screen>
  );
}

function UnchangedMembersRow({ preview, exclusions, onPress }) {
  const { currency } = useCenter();
  const excludedCount = preview.unchanged.filter(item =>
    exclusions.hasMember(item.member),
  ).length;
  return (
    <RowGroup>
      <ListRow
        icon={Check}
        tone="success"
        title={`${preview.unchanged.length} same as last month`}
        subtitle={joinDetails(
          formatMoney(preview.unchangedTotal, currency),
          excludedCount > 0 && `${excludedCount} left out`,
        )}
        onPress={onPress}
      />
    </RowGroup>
  );
}
