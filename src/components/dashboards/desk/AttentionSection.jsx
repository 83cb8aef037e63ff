import { useNavigation } from '@react-navigation/native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import Building2 from 'lucide-react-native/icons/building-2';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Reply from 'lucide-react-native/icons/reply';
import ScanText from 'lucide-react-native/icons/scan-text';
import { formatCount } from '../../../lib/text';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';

// The most urgent first.
const QUEUES = [
  {
    countField: 'openReplyCount',
    icon: Reply,
    singular: 'reply to pass on',
    plural: 'replies to pass on',
    routeName: 'DeskPhoneMessages',
    params: { status: 'replied' },
  },
  {
    countField: 'flaggedMailCount',
    icon: BadgeAlert,
    singular: 'certified item unread',
    plural: 'certified items unread',
    routeName: 'DeskMailNotices',
    params: { status: 'flagged' },
  },
  {
    countField: 'mailRequestCount',
    icon: ScanText,
    singular: 'mail request',
    routeName: 'DeskMailNotices',
    params: { status: 'requested' },
  },
  {
    countField: 'openReportCount',
    icon: Flag,
    singular: 'reported message',
    routeName: 'DeskReports',
  },
  {
    countField: 'companyTodoCount',
    icon: Building2,
    singular: 'company to review',
    plural: 'companies to review',
    routeName: 'CompanyTodos',
  },
  {
    countField: 'overpaidInvoiceCount',
    icon: HandCoins,
    singular: 'overpaid invoice',
    routeName: 'DeskInvoices',
    params: { status: 'overpaid' },
  },
];

export default function AttentionSection({ summary }) {
  const navigation = useNavigation();
  const openQueues = QUEUES.filter(queue => summary[queue.countField] > 0);
  if (openQueues.length === 0) return null;
  return (
    <>
      <SectionLabel title="Needs attention" />
      <RowGroup>
        {openQueues.map(
          ({ countField, icon, singular, plural, routeName, params }) => (
            <ListRow
              key={countField}
              leading={<Icon icon={icon} color="warning" />}
              title={formatCount(summary[countField], singular, plural)}
              onPress={() => navigation.navigate(routeName, params)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
