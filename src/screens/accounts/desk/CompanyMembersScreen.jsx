import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCompany } from '../../../api/accounts/deskCompanies';
import AccountBadge from '../../../components/accounts/members/AccountBadge';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import Caption from '../../../components/ui/Caption';
import EmptyState from '../../../components/ui/EmptyState';
import MemberRow from '../../../components/ui/MemberRow';
import RowActions from '../../../components/ui/RowActions';
import { useHasPermission } from '../../../hooks/usePermissions';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { formatDate } from '../../../lib/dates';

export default function CompanyMembersScreen({ navigation, route }) {
  const { companyId } = route.params;
  const companyQuery = useCompany(companyId);
  const hasBilling = useHasPermission('billing');
  useScreenTitle(companyQuery.data?.name);
  return (
    <Screen
      footer={
        hasBilling && (
          <Button
            title="Add person"
            icon={UserPlus}
            requiresConnection
            onPress={() => navigation.navigate('InviteMember', { companyId })}
          />
        )
      }
    >
      <QueryList
        query={companyQuery}
        itemNames={['person', 'people']}
        items={companyQuery.data?.members}
        renderItem={member => (
          <CompanyMemberRow
            member={member}
            onPress={() =>
              navigation.navigate('DeskMember', { memberId: member.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title="Nobody is left"
            message="Its people moved or deleted their accounts."
          />
        }
      />
    </Screen>
  );
}

function CompanyMemberRow({ member, onPress }) {
  const { email, phone, endDate, active, isBillingContact } = member;
  return (
    <MemberRow member={member} subtitle={email} onPress={onPress}>
      {phone && <Caption>{phone}</Caption>}
      {(isBillingContact || endDate || !active) && (
        <RowActions>
          {isBillingContact && <Badge label="Billing contact" tone="primary" />}
          {endDate && (
            <Badge label={`Last day ${formatDate(endDate)}`} tone="warning" />
          )}
          {!active && <AccountBadge member={member} />}
        </RowActions>
      )}
    </MemberRow>
  );
}
