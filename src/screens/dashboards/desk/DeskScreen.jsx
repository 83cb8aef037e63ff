import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import ClientsPage from '../../../components/accounts/companies/ClientsPage';
import TodayPage from '../../../components/dashboards/desk/TodayPage';
import MoneyPage from '../../../components/dashboards/money/MoneyPage';
import TabScreen from '../../../components/layout/TabScreen';
import IconButton from '../../../components/ui/IconButton';
import PageTabs from '../../../components/ui/PageTabs';
import Row from '../../../components/ui/Row';
import { usePermittedItems } from '../../../hooks/usePermissions';

const PAGES = [
  { title: 'Today', Page: TodayPage },
  { title: 'Clients', Page: ClientsPage },
  { title: 'Money', Page: MoneyPage, permission: 'billing' },
];

export default function DeskScreen({ navigation }) {
  const pages = usePermittedItems(PAGES);
  const [selectedTitle, setSelectedTitle] = useState(null);
  // The first page also replaces one whose permission was withdrawn.
  const { title, Page } =
    pages.find(page => page.title === selectedTitle) ?? pages[0];
  return (
    <TabScreen
      title="Desk"
      action={
        <Row>
          <IconButton
            icon={Search}
            label="Search"
            raised
            onPress={() => navigation.navigate('DeskSearch')}
          />
          <IconButton
            icon={Settings}
            label="Desk settings"
            raised
            onPress={() => navigation.navigate('DeskSettings')}
          />
        </Row>
      }
      header={
        <PageTabs
          titles={pages.map(page => page.title)}
          value={title}
          onChange={setSelectedTitle}
        />
      }
    >
      <Page />
    </TabScreen>
  );
}
