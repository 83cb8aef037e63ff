import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useDeskMember } from '../../../api/accounts/deskMembers';
import {
  useMemberNextInvoice,
  useMemberUsage,
} from '../../../api/usage/deskUsage';
import Button from '../../../components/ui/Button';
import MonthlyUsage from '../../../components/usage/MonthlyUsage';
import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { useHasPermission } from '../../../hooks/usePermissions';
import { useScreenTitle } from '../../../hooks/useScreenTitle';

export default function DeskMemberUsageScreen({ navigation, route }) {
  const { memberId } = route.params;
  const [month, setMonth] = useState(useCurrentMonth());
  const usageQuery = useMemberUsage(memberId, month);
  const member = useDeskMember(memberId).data;
  const hasBilling = useHasPermission('billing');
  const chargesQuery = useMemberNextInvoice(memberId, { enabled: hasBilling });
  useScreenTitle(usageQuery.data?.company.name);
  return (
    <MonthlyUsage
      month={month}
      usageQuery={usageQuery}
      chargesQuery={hasBilling && chargesQuery}
      footer={
        member?.active && (
          <Button
            title="Record usage"
            icon={Plus}
            requiresConnection
            onPress={() => navigation.navigate('RecordUsage', { memberId })}
          />
        )
      }
      onMonthChange={setMonth}
      onOpenUsage={params =>
        navigation.navigate('DeskUsageEntries', {
          ...params,
          companyId: usageQuery.data.company.id,
        })
      }
    />
  );
}
