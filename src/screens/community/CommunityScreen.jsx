import MessageCircle from 'lucide-react-native/icons/message-circle';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { useHome } from '../../api/dashboards/home';
import DirectoryList from '../../components/community/DirectoryList';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import CountBadge from '../../components/ui/CountBadge';
import IconHeading from '../../components/ui/IconHeading';
import SearchField from '../../components/ui/SearchField';

export default function CommunityScreen({ navigation }) {
  const { unreadChatMessageCount } = useHome().data;
  const [searchText, setSearchText] = useState('');
  // Counts code points, as the server does.
  const isSearchTooShort = Array.from(searchText).length === 1;
  return (
    <TabScreen
      title="Community"
      action={
        <Button
          title="Chats"
          aria-label={
            unreadChatMessageCount
              ? `Chats, ${unreadChatMessageCount} unread`
              : 'Chats'
          }
          icon={MessageCircle}
          variant="tonal"
          compact
          onPress={() => navigation.navigate('Conversations')}
        >
          <CountBadge count={unreadChatMessageCount} />
        </Button>
      }
      header={
        <SearchField
          placeholder="Name, company or skill"
          onSearch={setSearchText}
        />
      }
    >
      {isSearchTooShort ? (
        <ScrollContent>
          <IconHeading
            icon={TextSearch}
            title="Keep typing"
            message="A search needs at least 2 characters."
          />
        </ScrollContent>
      ) : (
        <DirectoryList searchText={searchText} />
      )}
    </TabScreen>
  );
}
