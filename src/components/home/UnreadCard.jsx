import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export default function UnreadCard({ label, icon, tone, count, onPress }) {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />}
        title={count > 0 ? `${count} new` : 'No new'}
        subtitle={label}
        trailing={null}
        onPress={onPress}
      />
    </RowGroup>
  );
}
