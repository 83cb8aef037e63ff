import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney, isZeroAmount } from '../../../lib/money';
import { searchItems } from '../../../lib/search';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import CompanyAvatar from '../../accounts/companies/CompanyAvatar';
import FlashListCell from '../../layout/FlashListCell';
import ListCell from '../../layout/ListCell';
import BottomSheet from '../../ui/BottomSheet';
import Column from '../../ui/Column';
import Footnote from '../../ui/Footnote';
import SearchField from '../../ui/SearchField';
import SwitchRow from '../../ui/SwitchRow';
import { formatDifference } from './runLabels';

/** Lists the companies with nothing to review, each with a switch that includes them. Open while mounted. */
export default function UnchangedCompaniesSheet({
  previousMonthName,
  items,
  exclusions,
  onClose,
}) {
  const { currency } = useCenter();
  const [searchText, setSearchText] = useState('');
  const matches = searchItems(items, searchText, ({ company }) => [
    company.name,
  ]);

  function renderItem({ item: { company, total, difference }, index }) {
    const isExcluded = exclusions.hasCompany(company);
    return (
      <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
        <SwitchRow
          leading={<CompanyAvatar company={company} />}
          title={company.name}
          subtitle={joinDetails(
            isExcluded ? 'Left out' : formatMoney(total, currency),
            !isExcluded &&
              !isZeroAmount(difference) &&
              `${formatDifference(difference, currency)} than ${previousMonthName.slice(0, 3)}`,
          )}
          value={!isExcluded}
          requiresConnection
          onChange={() => exclusions.toggleCompany(company)}
        />
      </ListCell>
    );
  }

  return (
    <BottomSheet
      title={`Same fees as ${previousMonthName}`}
      tall
      visible
      onClose={onClose}
    >
      <Column fill gap="md" style={styles.content}>
        <SearchField placeholder="Company name" onSearch={setSearchText} />
        <FlashList
          CellRendererComponent={FlashListCell}
          data={matches}
          keyExtractor={item => item.company.id}
          renderItem={renderItem}
          ListEmptyComponent={
            <Footnote>No company here matches that search.</Footnote>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
