import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useCompany } from '../../../api/accounts/deskCompanies';
import NextInvoiceSection from '../../../components/accounts/charges/NextInvoiceSection';
import SubscriptionSection from '../../../components/accounts/charges/SubscriptionSection';
import CompanyDetailsSection from '../../../components/accounts/companies/CompanyDetailsSection';
import CompanyHeader from '../../../components/accounts/companies/CompanyHeader';
import CompanyMembersCard from '../../../components/accounts/companies/CompanyMembersCard';
import CompanyMenu from '../../../components/accounts/companies/CompanyMenu';
import CompanyTotalsCard from '../../../components/accounts/companies/CompanyTotalsCard';
import HistorySection from '../../../components/audit/HistorySection';
import CreditNoteSection from '../../../components/billing/creditNotes/CreditNoteSection';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import SectionLabel from '../../../components/ui/SectionLabel';
import ShortcutGrid from '../../../components/ui/ShortcutGrid';
import Skeleton from '../../../components/ui/Skeleton';
import TopServicesCard from '../../../components/usage/TopServicesCard';
import { formatMonthName } from '../../../lib/dates';
import { sizes } from '../../../theme/metrics';

const SHORTCUTS = [
  { title: 'Add charge', icon: Plus, routeName: 'PendingItemEditor' },
  {
    title: 'Payment',
    icon: Banknote,
    routeName: 'RecordPayment',
    permission: 'billing',
  },
  {
    title: 'Invoices',
    icon: FileText,
    routeName: 'DeskInvoices',
    permission: 'billing',
  },
];
const USAGE_SHORTCUT = {
  title: 'Usage',
  icon: Gauge,
  routeName: 'DeskMemberUsage',
};

export default function DeskCompanyScreen({ route }) {
  const companyQuery = useCompany(route.params.companyId);
  return (
    <Screen>
      <QueryContent
        query={companyQuery}
        skeleton={
          <Skeleton
            blockHeights={[sizes.button, sizes.ringInner, sizes.ringInner]}
            rowCount={4}
          />
        }
      >
        {company => <CompanyOverview company={company} />}
      </QueryContent>
      {companyQuery.data && <CompanyMenu company={companyQuery.data} />}
    </Screen>
  );
}

function CompanyOverview({ company }) {
  const navigation = useNavigation();
  // The usage screen opens a company through any of its members. All of them may have deleted their accounts.
  const [member] = company.members;
  const usageParams = member && { memberId: member.id };
  const hasBilling = company.balance !== null;
  return (
    <>
      <CompanyHeader company={company} />
      {hasBilling && <CompanyTotalsCard company={company} />}
      <ShortcutGrid
        shortcuts={
          member
            ? [...SHORTCUTS, { ...USAGE_SHORTCUT, params: usageParams }]
            : SHORTCUTS
        }
        params={{ companyId: company.id }}
      />
      <CompanyMembersCard company={company} />
      {hasBilling && <SubscriptionSection company={company} />}
      <NextInvoiceSection company={company} />
      <SectionLabel title={`${formatMonthName(company.usage.month)} usage`} />
      <TopServicesCard
        services={company.usage.services}
        onPress={
          member && (() => navigation.navigate('DeskMemberUsage', usageParams))
        }
      />
      {hasBilling && <CreditNoteSection creditNotes={company.creditNotes} />}
      <CompanyDetailsSection company={company} />
      <HistorySection record={{ companyId: company.id }} />
    </>
  );
}
