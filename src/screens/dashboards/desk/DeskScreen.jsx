import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Search from 'lucide-react-native/icons/search';
import { useDeskSummary } from '../../../api/dashboards/deskSummary';
import AttentionSection from '../../../components/dashboards/AttentionSection';
import { DESK_SHORTCUTS } from '../../../components/dashboards/deskShortcuts';
import TodayCard from '../../../components/dashboards/TodayCard';
import QueryFallback from '../../../components/layout/QueryFallback';
import RefreshError from '../../../components/layout/RefreshError';
import ScrollContent from '../../../components/layout/ScrollContent';
import TabScreen from '../../../components/layout/TabScreen';
import CellRow from '../../../components/ui/CellRow';
import Column from '../../../components/ui/Column';
import GradientSurface from '../../../components/ui/GradientSurface';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import SectionLabel from '../../../components/ui/SectionLabel';
import ShortcutGrid from '../../../components/ui/ShortcutGrid';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { sizes } from '../../../theme/metrics';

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
        <ShortcutGrid shortcuts={DESK_SHORTCUTS} />
      </ScrollContent>
    </TabScreen>
  );
}

function QuickActionCard({ title, icon, gradient, onPress }) {
  return (
    <Touchable requiresConnection onPress={onPress}>
      <GradientSurface gradient={gradient}>
        <Column gap="field">
          <Icon icon={icon} color="onGradient" size={sizes.iconLarge} />
          <Text variant="heading" color="onGradient">
            {title}
          </Text>
        </Column>
      </GradientSurface>
    </Touchable>
  );
}
