import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useDeskSummary } from '../../../api/dashboards/deskSummary';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import QueryFallback from '../../layout/QueryFallback';
import RefreshError from '../../layout/RefreshError';
import ScrollContent from '../../layout/ScrollContent';
import Button from '../../ui/Button';
import CellRow from '../../ui/CellRow';
import SectionLabel from '../../ui/SectionLabel';
import ShortcutGrid from '../../ui/ShortcutGrid';
import AttentionSection from './AttentionSection';
import { DESK_SHORTCUTS } from './deskShortcuts';
import TodayCard from './TodayCard';

/** The actions stay usable while the summary loads or fails. */
export default function TodayPage() {
  const navigation = useNavigation();
  const summaryQuery = useDeskSummary();
  const summary = summaryQuery.data;
  const refreshControl = useRefreshControl(summaryQuery.refetch);
  return (
    <ScrollContent refreshControl={refreshControl}>
      <CellRow>
        <Button
          title="Log call"
          icon={PhoneIncoming}
          requiresConnection
          onPress={() => navigation.navigate('LogPhoneMessage')}
        />
        <Button
          title="Log mail"
          icon={PackagePlus}
          requiresConnection
          onPress={() => navigation.navigate('LogMail')}
        />
      </CellRow>
      {summary && <RefreshError query={summaryQuery} />}
      {summary && <AttentionSection summary={summary} />}
      {summary ? (
        <TodayCard summary={summary} />
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
      <SectionLabel title="Manage" />
      <ShortcutGrid shortcuts={DESK_SHORTCUTS} />
    </ScrollContent>
  );
}
