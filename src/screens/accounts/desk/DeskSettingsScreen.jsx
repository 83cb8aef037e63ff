import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/ui/ListRow';
import RowGroup from '../../../components/ui/RowGroup';
import SectionLabel from '../../../components/ui/SectionLabel';
import { usePermittedItems } from '../../../hooks/usePermissions';

const CENTER_LINKS = [
  {
    title: 'Rooms',
    subtitle: 'What members can book',
    icon: DoorOpen,
    routeName: 'DeskRooms',
  },
  {
    title: 'Plans',
    subtitle: 'Monthly fees and what they include',
    icon: Layers,
    routeName: 'Plans',
    permission: 'billing',
  },
  {
    title: 'Center settings',
    subtitle: 'Name, tax and bank details',
    icon: Building,
    routeName: 'CenterSettings',
    permission: 'admin',
  },
];
const TEAM_LINKS = [
  {
    title: 'Staff',
    subtitle: 'Who can do what',
    icon: ShieldCheck,
    routeName: 'Staff',
    permission: 'admin',
  },
  {
    title: 'Activity',
    subtitle: 'Who did what, and when',
    icon: ScrollText,
    routeName: 'Activity',
    permission: 'admin',
  },
];
const OTHER_LINKS = [
  {
    title: 'Import members',
    subtitle: 'From a spreadsheet',
    icon: FileUp,
    routeName: 'ImportMembers',
    permission: 'billing',
  },
  {
    title: 'Help requests',
    subtitle: 'Open and resolved',
    icon: LifeBuoy,
    routeName: 'DeskTickets',
  },
  {
    title: 'Reported messages',
    subtitle: "From members' chats",
    icon: Flag,
    routeName: 'DeskReports',
  },
];

export default function DeskSettingsScreen() {
  return (
    <Screen>
      <ScrollContent>
        <LinkSection title="Center" links={CENTER_LINKS} />
        <LinkSection
          title="Team"

          links={TEAM_LINKS}
        />
        <LinkSection
          title="More"

          links={OTHER_LINKS}
        />
      </ScrollContent>
    </Screen>
  );
}

function LinkSection({ title, links }) {
  const navigation = useNavigation();
  const permittedLinks = usePermittedItems(links);
  if (permittedLinks.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {permittedLinks.map(link => (
          <ListRow
            key={link.routeName}
            icon={link.icon}

            title={link.title}
            subtitle={link.subtitle}
            onPress={() => navigation.navigate(link.routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
