import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import openApi from '../../../server/openapi.json';
import { TODO_DESCRIBERS } from '../../../src/components/dashboards/desk/todoDescriptions';
import DeskTodosScreen from '../../../src/screens/dashboards/desk/DeskTodosScreen';
import { buildDeskTodo, buildDeskTodoPage } from '../../factories/deskTodos';
import { buildPhoneMessage } from '../../factories/inbox';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const REPLY_ROUTE = 'POST /desk/phone-messages/{phoneMessageId}/reply';

function renderTodo(overrides) {
  mockResponse(
    'GET /desk/todos',
    buildDeskTodoPage([buildDeskTodo(overrides)]),
  );
  return renderDeskScreen(DeskTodosScreen);
}

it('describes every kind of to-do', () => {
  expect(Object.keys(TODO_DESCRIBERS).sort()).toEqual(
    [...openApi.components.schemas.TodoKind.enum].sort(),
  );
});

it.each([
  [
    'Unread certified letter',
    { kind: 'certified_mail' },
    { name: 'DeskMailNotice', params: { noticeId: 'record-1' } },
  ],
  [
    'Forward 1 package',
    { kind: 'forward', subject: 'package' },
    { name: 'DeskMailNotice', params: { noticeId: 'record-1' } },
  ],
  [
    'Scan 3 letters',
    { kind: 'scan', subject: 'letter', recordCount: 3 },
    {
      name: 'DeskMailNotices',
      params: { status: 'requested', memberId: 'member-1' },
    },
  ],
  [
    'From Ana Díaz · Spam',
    { kind: 'report', subject: 'spam' },
    { name: 'DeskReports' },
  ],
  [
    'Check a card payment',
    { kind: 'stalled_payment' },
    { name: 'DeskInvoice', params: { invoiceId: 'record-1' } },
  ],
  [
    'No active billing contact',
    { kind: 'company_review', subject: 'no_billing_contact' },
    { name: 'CompanyTodos' },
  ],
])('opens the screen behind %s', async (text, todo, expectedNavigation) => {
  const { navigations } = renderTodo(todo);

  await pressButton(text);

  expect(navigations).toEqual([expectedNavigation]);
});

it('names the standing instruction behind a request', async () => {
  renderTodo({ kind: 'scan', subject: 'letter', isStandingRequest: true });

  expect(await screen.findByText('Ana Díaz · Always scans')).toBeOnTheScreen();
});

it('shows how long certified mail has been unread', async () => {
  renderTodo({ kind: 'certified_mail', subject: 'Tax Office' });

  expect(
    await screen.findByText('3 days · Ana Díaz · Tax Office'),
  ).toBeOnTheScreen();
});

it('dials the member about unread certified mail', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderTodo({ kind: 'certified_mail', phone: '+1 207 555 0142' });

  await pressButton('Call Ana Díaz');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12075550142');
});

it('marks the shown reply as done', async () => {
  const requests = mockResponse(`${REPLY_ROUTE}/done`, buildPhoneMessage());
  renderTodo();

  await pressButton('Done: tell Priya Raman');

  await screen.findByText('Marked as done');
  expect(requests[0].body).toEqual({ text: 'Tuesday works' });
});

it('reopens a reply on Undo', async () => {
  mockResponse(`${REPLY_ROUTE}/done`, buildPhoneMessage());
  const requests = mockResponse(`${REPLY_ROUTE}/reopen`, buildPhoneMessage());
  renderTodo();
  await pressButton('Done: tell Priya Raman');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests[0].params).toEqual({ phoneMessageId: 'record-1' });
});

it('asks before a changed reply is marked as done', async () => {
  renderTodo({ kind: 'changed_reply' });

  await pressButton('Done: tell Priya Raman');

  expect(screen.getByText('This reply has changed')).toBeOnTheScreen();
});
