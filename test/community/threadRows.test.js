import { buildChatRows } from '../../src/lib/threadRows';
import { buildChatMessage, buildOwnMessage } from '../factories/community';

function getRowValues(messages, field) {
  return buildChatRows(messages, {
    partnerId: 'member-2',
    today: '2027-02-11',
  }).map(row => row[field]);
}

it.each([
  [
    'five minutes later',
    buildChatMessage({ sentAt: '2027-02-10T09:10:00-05:00' }),
    false,
  ],
  [
    'six minutes later',
    buildChatMessage({ sentAt: '2027-02-10T09:11:00-05:00' }),
    true,
  ],
  ['from the other member', buildOwnMessage(), true],
])(
  'decides whether a group ends before a message %s',
  (_case, nextMessage, expected) => {
    expect(
      getRowValues([buildChatMessage(), nextMessage], 'isGroupEnd'),
    ).toEqual([expected, true]);
  },
);

it('marks the last read and the last sent of the own messages', () => {
  const messages = [true, true, false, false].map(read =>
    buildOwnMessage({ read }),
  );

  expect(getRowValues(messages, 'hasReadMark')).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

it('puts an unsent message under today', () => {
  const messages = [buildChatMessage(), buildOwnMessage({ sentAt: undefined })];

  expect(getRowValues(messages, 'separatorDate')).toEqual([
    '2027-02-10',
    '2027-02-11',
  ]);
});
