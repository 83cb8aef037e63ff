import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { joinDetails } from '../../../lib/text';
import Button from '../../ui/Button';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import TodoRow, { getTodoKey } from './TodoRow';

// More rows would push the day's guests and bookings out of reach.
const MAX_ROW_COUNT = 4;

export default function TodoSection({ page: { items, todoCount } }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel
        title={joinDetails('To do', todoCount)}
        actionTitle="Help requests"
        onAction={() => navigation.navigate('DeskTickets')}
      />
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map(todo => (
          <TodoRow key={getTodoKey(todo)} todo={todo} />
        ))}
        {todoCount === 0 && (
          <ListRow icon={CircleCheck} tone="success" title="All caught up" />
        )}
        {todoCount > MAX_ROW_COUNT && (
          <Button
            title={`Show all ${todoCount}`}
            variant="text"
            compact
            onPress={() => navigation.navigate('DeskTodos')}
          />
        )}
      </RowGroup>
    </>
  );
}
