import { buildPage } from './page';

export function buildDeskTodo(overrides) {
  return {
    kind: 'reply',
    recordId: 'record-1',
    recordCount: 1,
    waitingSince: '2027-02-07T09:00:00-05:00',
    memberId: 'member-1',
    name: 'Ana Díaz',
    phone: null,
    subject: 'Priya Raman',
    text: 'Tuesday works',
    isStandingRequest: false,
    ...overrides,
  };
}

export function buildDeskTodoPage(todos) {
  return { ...buildPage(todos), todoCount: todos.length };
}
