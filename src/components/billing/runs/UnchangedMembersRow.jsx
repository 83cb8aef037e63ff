import Check from 'lucide-react-native/icons/check';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

export default function UnchangedMembersRow({ preview, exclusions, onPress }) {
  const { currency } = useCenter();
  const excludedCount = preview.unchanged.filter(item =>
    exclusions.hasMember(item.member),
  ).length;
  return (
    <RowGroup>
      {' '}
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={`${preview.unchanged.length} same as last month`}
        subtitle={joinDetails(
          formatMoney(preview.unchangedTotal, currency),
          excludedCount > 0 && `${excludedCount} left out`,
        )}
        onPress={onPress}
      />
    </RowGroup>
  );
}
