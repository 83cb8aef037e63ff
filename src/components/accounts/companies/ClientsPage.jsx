import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useCompanies } from '../../../api/accounts/deskCompanies';
import { usePermittedItems } from '../../../hooks/usePermissions';
import { createStyleHook } from '../../../theme';
import { radii, sizes } from '../../../theme/metrics';
import FixedHeader from '../../layout/FixedHeader';
import QueryList from '../../layout/QueryList';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import FilterChips from '../../ui/FilterChips';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import SearchField from '../../ui/SearchField';
import CompanyBalanceRow from './CompanyBalanceRow';
import NoMatchingCompany from './NoMatchingCompany';

const GROUPS = [
  { value: 'all', label: 'All', countField: 'companyCount' },
  {
    value: 'overdue',
    label: 'Overdue',
    countField: 'overdueCount',
    permission: 'billing',
  },
  { value: 'leaving', label: 'Leaving', countField: 'leavingCount' },
  { value: 'former', label: 'Former' },
];
// The group 'all' always holds the company of the signed-in staff account.
const EMPTY_STATES_BY_GROUP = {
  overdue: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Nobody is overdue',
    message: 'Companies with a late invoice appear here.',
  },
  leaving: {
    icon: CalendarOff,
    title: 'Nobody is leaving',
    message: 'Companies with a last day appear here.',
  },
  former: {
    icon: Building2,
    title: 'No former clients',
    message: 'Companies with nobody active appear here.',
  },
};

function buildGroupOptions(groups, page) {
  return groups.map(({ value, label, countField }) => ({
    value,
    label: page?.[countField] ? `${label} ${page[countField]}` : label,
  }));
}

export default function ClientsPage() {
  const styles = useStyles();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState('all');
  const groups = usePermittedItems(GROUPS);
  const companiesQuery = useCompanies(searchText, group);
  const emptyStateProps = !searchText && EMPTY_STATES_BY_GROUP[group];
  return (
    <>
      <FixedHeader>
        <Row>
          <Column fill>
            <SearchField
              placeholder="Name or office"
              aria-label="Company, person or office"
              onSearch={setSearchText}
            />
          </Column>
          <IconButton
            icon={UserPlus}
            label="Invite a member"
            color="onPrimary"
            requiresConnection
            style={styles.inviteButton}
            onPress={() => navigation.navigate('InviteMember')}
          />
        </Row>
        <FilterChips
          label="Companies"
          options={buildGroupOptions(groups, companiesQuery.data)}
          value={group}
          onChange={setGroup}
        />
      </FixedHeader>
      <QueryList
        // Another search or group starts at the top.
        key={`${group}:${searchText}`}
        query={companiesQuery}
        renderItem={company => (
          <CompanyBalanceRow
            company={company}
            onPress={() =>
              navigation.navigate('DeskCompany', { companyId: company.id })
            }
          />
        )}
        emptyState={
          emptyStateProps ? (
            <EmptyState {...emptyStateProps} />
          ) : (
            <NoMatchingCompany />
          )
        }
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  inviteButton: {
    width: sizes.input,
    height: sizes.input,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
