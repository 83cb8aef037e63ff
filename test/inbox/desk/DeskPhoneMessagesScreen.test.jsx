import { act, screen, waitFor } from '@testing-library/react-native';
import DeskPhoneMessagesScreen from '../../../src/screens/inbox/desk/DeskPhoneMessagesScreen';
import { buildMemberSummary } from '../../factories/accounts';
import { OPEN_REPLY, buildDeskPhoneMessage } from '../../factories/inbox';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const route = 'GET /desk/phone-messages';
const doneRoute = 'POST /desk/phone-messages/{phoneMessageId}/reply/done';
const rowTitle = 'Marcus Webb → Ana Díaz';

function openLog(message) {
  mockResponse(route, buildPage([message]));
  return renderDeskScreen(DeskPhoneMessagesScreen);
}

it('shows the loaded content', async () => {
  mockResponse(route, buildPage([buildDeskPhoneMessage()]));

  renderDeskScreen(DeskPhoneMessagesScreen);

  expect(await screen.findByText(rowTitle)).toBeOnTheScreen();
});

it("shows the member's company", async () => {
  openLog(buildDeskPhoneMessage());

  expect(await screen.findByText(/Northlight/)).toBeOnTheScreen();
});

it.each([
  [true, 0],
  [false, 1],
])(
  'gives a message with read=%p %i unread dots',
  async (read, expectedCount) => {
    openLog(buildDeskPhoneMessage({ read }));

    await screen.findByText(rowTitle);

    expect(
      screen
        .queryAllByLabelText('Unread')
        .filter(element => element.props.role === 'img'),
    ).toHaveLength(expectedCount);
  },
);

it("filters one member's calls by segment", async () => {
  const member = buildMemberSummary();
  const requests = mockResponse(route, buildPage([]));
  mockDeskMember(member);
  renderDeskScreen(DeskPhoneMessagesScreen, {
    params: { memberId: member.id },
  });

  await pressControl('tab', 'Replies');

  expect(await screen.findByText('No replies to pass on')).toBeOnTheScreen();
  expect(requests.at(-1).query).toEqual({
    status: 'replied',
    memberId: member.id,
  });
});

it('offers no Log call for a deactivated member', async () => {
  mockResponse(route, buildPage([]));
  mockDeskMember({ active: false });
  renderDeskScreen(DeskPhoneMessagesScreen, {
    params: { memberId: 'member-2' },
  });

  await screen.findByText('No calls logged');

  await waitFor(() =>
    expect(screen.queryByText('Log call')).not.toBeOnTheScreen(),
  );
});

it('marks the reply on screen as done', async () => {
  const requests = mockResponse(doneRoute, buildDeskPhoneMessage());
  openLog(buildDeskPhoneMessage(OPEN_REPLY));

  await pressButton(/^Mark done/);

  await screen.findByText('Marked as done');
  expect(requests[0].body).toEqual({ text: OPEN_REPLY.replyText });
});

it('reports that the reply has changed', async () => {
  mockError(doneRoute, 409, 'reply_changed');
  openLog(buildDeskPhoneMessage(OPEN_REPLY));

  await pressButton(/^Mark done/);

  expect(await screen.findByText(/just changed this reply/)).toBeOnTheScreen();
});

it('opens a message for editing', async () => {
  const message = buildDeskPhoneMessage();
  const { navigations } = openLog(message);

  await pressButton(rowTitle);
  await pressButton('Edit or reassign');

  expect(navigations).toEqual([
    { name: 'EditPhoneMessage', params: { messageId: message.id } },
  ]);
});

it('deletes a message after asking', async () => {
  const requests = mockResponse('DELETE /desk/phone-messages/{phoneMessageId}');
  openLog(buildDeskPhoneMessage());
  await pressButton(rowTitle);

  await pressButton('Delete');
  await pressButton('Delete message');

  await screen.findByText('Message deleted');
  expect(requests[0].params).toEqual({ phoneMessageId: 'message-1' });
});

it.each([
  [null, [/^Mark done/]],
  ['At noon', [/^Mark done/, 'I passed on the new reply']],
])(
  'undoes Mark done with previousReplyText=%p',
  async (previousReplyText, buttonNames) => {
    mockResponse(doneRoute, buildDeskPhoneMessage());
    const requests = mockResponse(
      'POST /desk/phone-messages/{phoneMessageId}/reply/reopen',
      buildDeskPhoneMessage(),
    );
    openLog(buildDeskPhoneMessage({ ...OPEN_REPLY, previousReplyText }));
    for (const name of buttonNames) await pressButton(name);

    await pressButton('Undo');

    await screen.findByText('Undone');
    expect(requests[0].params).toEqual({ phoneMessageId: 'message-1' });
  },
);

it("shows a colleague's correction in the open sheet", async () => {
  const { queryClient } = openLog(buildDeskPhoneMessage());
  await pressButton(rowTitle);
  mockResponse(
    route,
    buildPage([buildDeskPhoneMessage({ callerNumber: '555 0199' })]),
  );

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('555 0199')).toBeOnTheScreen();
});

it('shows that a reply changed before it is marked done', async () => {
  const requests = mockResponse(doneRoute, buildDeskPhoneMessage());
  openLog(
    buildDeskPhoneMessage({ ...OPEN_REPLY, previousReplyText: 'At noon' }),
  );
  await screen.findByText('Before: “At noon”');

  await pressButton(/^Mark done/);
  expect(requests).toEqual([]);
  await pressButton('I passed on the new reply');

  await screen.findByText('Marked as done');
  expect(requests[0].body).toEqual({ text: OPEN_REPLY.replyText });
});
