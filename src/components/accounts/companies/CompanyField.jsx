import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompanies } from '../../../api/accounts/deskCompanies';
import { useFormField } from '../../../hooks/useFormField';
import { spacing } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import BottomSheet from '../../ui/BottomSheet';
import PickerField from '../../ui/PickerField';
import SearchField from '../../ui/SearchField';
import CompanyAvatar from './CompanyAvatar';
import { describeCompany } from './companyLabels';
import CompanyRow from './CompanyRow';
import NoMatchingCompany from './NoMatchingCompany';

/** The `company` value of a Desk form: a row of the company list, or null. */
export default function CompanyField({ label }) {
  const { field, fieldState } = useFormField(
    'company',
    label,
    ({ name }) => name,
  );
  const company = field.value;
  return (
    <PickerField
      label={label}
      placeholder="Choose a company"
      leading={company && <CompanyAvatar company={company} />}
      title={company?.name}
      subtitle={company && describeCompany(company)}
      error={fieldState.error}
    >
      {sheet => (
        <BottomSheet title="Choose a company" tall {...sheet}>
          <CompanySearch
            onSelect={selectedCompany => {
              field.onChange(selectedCompany);
              sheet.onClose();
            }}
          />
        </BottomSheet>
      )}
    </PickerField>
  );
}

function CompanySearch({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  const companiesQuery = useCompanies(
    searchText,
    searchText ? 'all' : 'active',
  );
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
        renderItem={company => (
          <CompanyRow
            company={company}
            trailing={null}
            onPress={() => onSelect(company)}
          />
        )}
        emptyState={<NoMatchingCompany />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
