import { FlashList } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import ChatScreen from '../../src/screens/community/ChatScreen';
import {
  buildChatMessage,
  buildOwnMessage,
  buildPublicProfile,
} from '../factories/community';
import { buildPage } from '../factories/page';
import { mockResponse, mockRoute } from '../support/mockApi';
import { THREAD_ROUTE, mockThread, renderChat } from '../support/renderChat';
import { renderScreen } from '../support/renderScreen';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map(sequence =>
  buildChatMessage({ sequence }),
);

// FlashList recycles its cells, so the order of its elements is not the order on screen.
function getShownTexts() {
  return screen
    .UNSAFE_getByType(FlashList.type)
    .props.data.map(row => row.message.text);
}

function scrollThread(offset) {
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList.type), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 500 },
    },
  });
}

beforeEach(() => {
  focusManager.setFocused(true);
  mockResponse('GET /members/{memberId}', buildPublicProfile());
});

it('shows the loaded content', async () => {
  mockResponse(THREAD_ROUTE, buildPage([FIRST]));

  renderScreen(ChatScreen, { params: { memberId: 'member-2' } });

  expect(await screen.findByText(FIRST.text)).toBeOnTheScreen();
});

it('invites a first message in an empty thread', async () => {
  mockThread([]);

  await renderChat();

  expect(screen.getByText('Say hello to Maya')).toBeOnTheScreen();
});

it('separates days', async () => {
  mockThread([
    { ...FIRST, sentAt: '2027-02-09T17:20:00-05:00' },
    SECOND,
    THIRD,
  ]);

  await renderChat();

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

it('loads the older page at the start of the list', async () => {
  mockRoute(THREAD_ROUTE, ({ query }) =>
    HttpResponse.json(
      query.cursor ? buildPage([FIRST]) : buildPage([SECOND], 'cursor-1'),
    ),
  );

  await renderChat();

  expect(await screen.findByText(FIRST.text)).toBeOnTheScreen();
});

it('shows messages sent while offline, reconnecting and back once each, in order', async () => {
  mockThread([FIRST]);
  const { receiveEvent } = await renderChat();
  await receiveEvent('disconnect', 'transport close');
  mockRoute(THREAD_ROUTE, async () => {
    await receiveEvent('message:new', THIRD);
    return HttpResponse.json(buildPage([SECOND, FIRST]));
  });

  await receiveEvent('connect');
  await screen.findByText(SECOND.text);
  await receiveEvent('message:new', FOURTH);

  await waitFor(() =>
    expect(getShownTexts()).toEqual(
      [FIRST, SECOND, THIRD, FOURTH].map(({ text }) => text),
    ),
  );
});

it('marks received messages read only in the foreground', async () => {
  focusManager.setFocused(false);
  mockThread([FIRST, { ...SECOND, read: false }]);
  const { socket } = await renderChat();
  expect(socket.emitWithAck).not.toHaveBeenCalled();

  await act(async () => focusManager.setFocused(true));

  expect(socket.emitWithAck.mock.calls).toEqual([
    ['message:read', { senderId: 'member-2', sequence: 2 }],
  ]);
});

it('marks a message read only once it is scrolled into view', async () => {
  mockThread([FIRST]);
  const { socket, receiveEvent } = await renderChat();
  scrollThread(0);
  await receiveEvent('message:new', { ...SECOND, read: false });
  await screen.findByText(SECOND.text);
  expect(socket.emitWithAck).not.toHaveBeenCalled();

  scrollThread(1500);

  await waitFor(() =>
    expect(socket.emitWithAck.mock.calls).toEqual([
      ['message:read', { senderId: 'member-2', sequence: 2 }],
    ]),
  );
});

it('shows the read mark when the partner reads', async () => {
  mockThread([buildOwnMessage()]);
  const { receiveEvent } = await renderChat();
  await screen.findByText('09:05 · Sent');

  await receiveEvent('message:read', {
    senderId: 'member-1',
    recipientId: 'member-2',
    sequence: 1,
  });

  expect(await screen.findByText('09:05 · Read')).toBeOnTheScreen();
});

it('hides the text of a message that the partner deletes', async () => {
  mockThread([FIRST]);
  const { receiveEvent } = await renderChat();

  await receiveEvent('message:deleted', { ...FIRST, text: null });

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  expect(screen.queryByText(FIRST.text)).not.toBeOnTheScreen();
});
