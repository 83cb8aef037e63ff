import { screen } from '@testing-library/react-native';
import EditMailScreen from '../../../src/screens/inbox/desk/EditMailScreen';
import { PHOTO_URL, buildDeskMailNotice } from '../../factories/inbox';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const notice = buildDeskMailNotice();

function renderEditor(savedNotice) {
  mockDeskMember(savedNotice.member);
  mockResponse('GET /desk/mail-notices/{mailNoticeId}', savedNotice);
  return renderLoadedDeskScreen(EditMailScreen, {
    params: { noticeId: savedNotice.id },
  });
}

it('offers no other member for a notice that cannot be deleted', async () => {
  await renderEditor(buildDeskMailNotice({ isDeletable: false }));

  expect(screen.getByText('Ana Díaz')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Member:/)).not.toBeOnTheScreen();
});

it('keeps a photo that a colleague added during an edit', async () => {
  mockResponse(
    'PUT /desk/mail-notices/{mailNoticeId}',
    buildDeskMailNotice({ photoUrl: PHOTO_URL }),
  );
  const deletions = mockResponse(
    'DELETE /desk/mail-notices/{mailNoticeId}/photos/{photoId}',
    notice,
  );
  await renderEditor(notice);

  await pressButton('Save changes');

  await screen.findByText('Mail saved for Ana Díaz');
  expect(deletions).toEqual([]);
});

it('deletes the stored photo that an edit removes', async () => {
  const savedNotice = buildDeskMailNotice({ photoUrl: PHOTO_URL });
  mockResponse('PUT /desk/mail-notices/{mailNoticeId}', savedNotice);
  const deletions = mockResponse(
    'DELETE /desk/mail-notices/{mailNoticeId}/photos/{photoId}',
    notice,
  );
  await renderEditor(savedNotice);

  await pressButton('Remove photo');
  await pressButton('Save changes');

  await screen.findByText('Mail saved for Ana Díaz');
  expect(deletions[0].params.photoId).toBe('photo-1');
});

it('stays open when an edit is not saved', async () => {
  mockError('PUT /desk/mail-notices/{mailNoticeId}', 500, 'server_error');
  const { isScreenOpen } = await renderEditor(notice);

  await pressButton('Save changes');

  await screen.findByText('Something went wrong. Try again.');
  expect(isScreenOpen()).toBe(true);
});
