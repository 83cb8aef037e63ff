import { buildDeskSummary } from '../factories/deskSummary';
import { buildDeskTodoPage } from '../factories/deskTodos';
import { mockResponse } from './mockApi';

/** Answers each request of the Desk's Today page. */
export function mockDeskHub({ todos = [], guests = [], bookings = [] } = {}) {
  mockResponse('GET /desk/summary', buildDeskSummary());
  mockResponse('GET /desk/todos', buildDeskTodoPage(todos));
  mockResponse('GET /desk/agenda', { guests, bookings });
}
