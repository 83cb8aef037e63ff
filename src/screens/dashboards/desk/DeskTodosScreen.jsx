import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeskTodos } from '../../../api/dashboards/deskHub';
import TodoRow, {
  getTodoKey,
} from '../../../components/dashboards/desk/TodoRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';

export default function DeskTodosScreen() {
  const todosQuery = useDeskTodos();
  return (
    <Screen>
      <QueryList
        query={todosQuery}
        getItemKey={getTodoKey}
        getSectionTitle={() => `${todosQuery.data.todoCount} waiting`}
        renderItem={todo => <TodoRow todo={todo} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="All caught up"
            message="Members' replies and requests appear here."
          />
        }
      />
    </Screen>
  );
}
