import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useDeskSearch } from '../../../api/dashboards/deskHub';
import SearchResults from '../../../components/dashboards/desk/SearchResults';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/ui/ListRow';
import RowGroup from '../../../components/ui/RowGroup';
import SearchField from '../../../components/ui/SearchField';
import { useHasPermission } from '../../../hooks/usePermissions';

export default function DeskSearchScreen({ navigation }) {
  const hasBilling = useHasPermission('billing');
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      header={
        <SearchField
          placeholder={
            hasBilling ? 'Person, company or invoice' : 'Person or company'
          }
          autoFocus
          onSearch={setSearchText}
        />
      }
    >
      {searchText ? (
        <SearchContent searchText={searchText} />
      ) : (
        <ScrollContent>
          <RowGroup>
            <ListRow
              icon={Users}
              title="All people"
              subtitle="Members, staff and inactive accounts"
              onPress={() => navigation.navigate('DeskMembers')}
            />
          </RowGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}

function SearchContent({ searchText }) {
  return (
    <QueryContent
      query={useDeskSearch(searchText)}
      keyboardDismissMode="on-drag"
    >
      {results => <SearchResults key={searchText} results={results} />}
    </QueryContent>
  );
}
