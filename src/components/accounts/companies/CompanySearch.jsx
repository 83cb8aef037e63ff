import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompanies } from '../../../api/accounts/deskCompanies';
import { READABLE_COLUMN, spacing } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import SearchField from '../../ui/SearchField';
import CompanyBadge from './CompanyBadge';
import CompanyBalanceRow from './CompanyBalanceRow';
import CompanyRow from './CompanyRow';
import NoMatchingCompany from './NoMatchingCompany';

export default function CompanySearch({ showsBalances = false, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const companiesQuery = useCompanies(
    searchText,
    searchText ? 'all' : 'active',
  );

  function renderRow(company) {
    const rowProps = { company, onPress: () => onSelect(company) };
    return showsBalances ? (
      <CompanyBalanceRow {...rowProps} />
    ) : (
      <CompanyRow trailing={null} {...rowProps}>
        <CompanyBadge company={company} />
      </CompanyRow>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Company, person or office"
          autoFocus
          onSearch={setSearchText}
        />
      </View>
      <QueryList
        // Another search starts at the top.
        key={searchText}
        query={companiesQuery}
        renderItem={renderRow}
        emptyState={<NoMatchingCompany />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...READABLE_COLUMN,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
