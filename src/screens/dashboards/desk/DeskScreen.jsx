import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Search from 'lucide-react-native/icons/search';
import { useDeskSummary } from '../../../api/dashboards/deskSummary';
import AttentionSection from '../../../components/dashboards/AttentionSection';
import ManageCard from '../../../components/dashboards/ManageCard';
import QuickActionCard from '../../../components/dashboards/QuickActionCard';
import TodayCard from '../../../components/dashboards/TodayCard';
import QueryFallback from '../../../components/layout/QueryFallback';
import RefreshError from '../../../components/layout/RefreshError';
import ScrollContent from '../../../components/layout/ScrollContent';
import TabScreen from '../../../components/layout/TabScreen';
import CellRow from '../../../components/ui/CellRow';
import IconButton from '../../../components/ui/IconButton';
import SectionLabel from '../../../components/ui/SectionLabel';
import { useRefreshControl } from '../../../hooks/useRefreshControl';

/** The actions stay usable while the summary loads or fails. */
export default function DeskScreen({ navigation }) {
  const summaryQuery = useDeskSummary();
  const summary = summaryQuery.data;
  const refreshControl = useRefreshControl(summaryQuery.refetch);
  return (
    <TabScreen
      title="Desk"
      action={
        <IconButton
          icon={Search}
          label="Find a member"
          raised
          onPress={() => navigation.navigate('DeskMembers')}
        />
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <CellRow>
          <QuickActionCard
            title="Log call"
            icon={PhoneIncoming}
            gradient="violet"
            onPress={() => navigation.navigate('LogPhoneMessage')}
          />
          <QuickActionCard
            title="Log mail"
            icon={PackagePlus}
            gradient="teal"
            onPress={() => navigation.navigate('LogMail')}
          />
        </CellRow>
        {summary && <RefreshError query={summaryQuery} />}
        {summary && <AttentionSection summary={summary} />}
        <SectionLabel title="Today" />
        {summary ? (
          <TodayCard summary={summary} />
        ) : (
          <QueryFallback query={summaryQuery} />
        )}
        <SectionLabel title="Manage" />
        <ManageCard />
      </ScrollContent>
    </TabScreen>
  );
}
