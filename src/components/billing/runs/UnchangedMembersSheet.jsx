import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { searchItems } from '../../../lib/search';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import FlashListCell from '../../layout/FlashListCell';
import ListCell from '../../layout/ListCell';
import Avatar from '../../ui/Avatar';
import BottomSheet from '../../ui/BottomSheet';
import Column from '../../ui/Column';
import Footnote from '../../ui/Footnote';
import SearchField from '../../ui/SearchField';
import SwitchRow from '../../ui/SwitchRow';

/** Lists the members with nothing to review, each with a switch that includes them. Open while mounted. */
export default function UnchangedMembersSheet({ items, exclusions, onClose }) {
  const { currency } = useCenter();
  const [searchText, setSearchText] = useState('');
  const matches = searchItems(items, searchText, ({ member }) => [
    member.name,
    member.company,
  ]);

  function renderItem({ item: { member, total }, index }) {
    const isExcluded = exclusions.hasMember(member);
    return (
      <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
        <SwitchRow
          leading={<Avatar member={member} />}
          title={member.name}
          subtitle={joinDetails(
            isExcluded ? 'Left out' : formatMoney(total, currency),
            member.company,
          )}
          value={!isExcluded}
          requiresConnection
          onChange={() => exclusions.toggleMember(member)}
        />
      </ListCell>
    );
  }

  return (
    <BottomSheet title="Same as last month" tall visible onClose={onClose}>
      <Column fill gap="md" style={styles.content}>
        <SearchField placeholder="Name or company" onSearch={setSearchText} />
        <FlashList
          CellRendererComponent={FlashListCell}
          data={matches}
          keyExtractor={item => item.member.id}
          renderItem={renderItem}
          ListEmptyComponent={
            <Footnote>Nobody here matches that search.</Footnote>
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
