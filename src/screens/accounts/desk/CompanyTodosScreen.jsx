import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import {
  useCompanyTodos,
  useCompleteCompanyTodos,
} from '../../../api/accounts/deskCompanies';
import CompanyTodoCard from '../../../components/accounts/companies/CompanyTodoCard';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import MutationDialog from '../../../components/ui/MutationDialog';

export default function CompanyTodosScreen({ navigation }) {
  const todosQuery = useCompanyTodos();
  const completeTodos = useCompleteCompanyTodos();
  const [todoToComplete, setTodoToComplete] = useState(null);
  return (
    <Screen>
      <QueryList
        query={todosQuery}
        separateCards
        renderItem={todo => (
          <CompanyTodoCard
            todo={todo}
            onOpen={() =>
              navigation.navigate('DeskCompany', { companyId: todo.id })
            }
            onComplete={() => setTodoToComplete(todo)}
          />
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing to review"
            message="A company appears here when someone has left it."
          />
        }
      />
      {todoToComplete && (
        <MutationDialog
          title={`Done with ${todoToComplete.name}?`}
          message="It leaves this list. Its people, charges, balance, credit and deposit stay as they are."
          mutation={completeTodos}
          variables={todoToComplete.id}
          confirmTitle="Yes, it's done"
          confirmVariant="primary"
          successMessage="Marked done"
          closeTitle="Not yet"
          onClose={() => setTodoToComplete(null)}
        />
      )}
    </Screen>
  );
}
