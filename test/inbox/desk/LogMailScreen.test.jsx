import { screen, waitFor } from '@testing-library/react-native';
import EditMailScreen from '../../../src/screens/inbox/desk/EditMailScreen';
import LogMailScreen from '../../../src/screens/inbox/desk/LogMailScreen';
import {
  PHOTO_URL,
  PICKED_PHOTO,
  buildDeskMailNotice,
} from '../../factories/inbox';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const logRoute = 'POST /desk/mail-notices';
const uploadRoute = 'PUT /desk/mail-notices/{mailNoticeId}/photo';
const notice = buildDeskMailNotice();
const photoPicker = { pickPhoto: jest.fn(async () => PICKED_PHOTO) };
const deviceServices = { photoPicker };

let logRequests;

function renderEditor(savedNotice) {
  mockResponse('GET /desk/mail-notices/{mailNoticeId}', savedNotice);
  return renderLoadedDeskScreen(EditMailScreen, {
    params: { noticeId: savedNotice.id },
    deviceServices,
  });
}

async function takePhoto() {
  const view = await renderLoadedDeskScreen(LogMailScreen, {
    params: { memberId: notice.memberId },
    deviceServices,
  });
  await pressButton('Camera');
  return view;
}

beforeEach(() => {
  mockDeskMember(notice.member);
  logRequests = mockResponse(logRoute, notice);
});

it('uploads the photo to the new notice', async () => {
  const uploads = mockResponse(uploadRoute, notice);
  await takePhoto();

  await pressButton('Save and notify Ana');

  await screen.findByText('Mail logged for Ana Díaz');
  expect(uploads[0].params).toEqual({ mailNoticeId: notice.id });
});

it('saves without a photo when the camera is denied', async () => {
  photoPicker.pickPhoto.mockRejectedValueOnce({ code: 'camera_denied' });
  await takePhoto();
  await screen.findByText(/can't use the camera/);

  await pressButton('Save and notify Ana');

  expect(await screen.findByText('Mail logged for Ana Díaz')).toBeOnTheScreen();
});

it.each([
  [413, 'photo_file_too_large', 'That photo is larger than 15 MB.'],
  [422, 'photo_too_large', /50 megapixels at most/],
])(
  'keeps the notice and names the limit after a %i %s',
  async (status, code, expectedText) => {
    mockError(uploadRoute, status, code);
    await takePhoto();

    await pressButton('Save and notify Ana');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Mail logged for Ana Díaz')).toBeOnTheScreen();
  },
);

it('does not offer to resend a refused photo', async () => {
  mockError(uploadRoute, 422, 'invalid_photo');
  await takePhoto();

  await pressButton('Save and notify Ana');

  await screen.findByText(/^“Save photo of the mail/);
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('resends a failed photo without logging the mail again', async () => {
  mockError(uploadRoute, 500, 'server_error');
  await takePhoto();
  await pressButton('Save and notify Ana');
  await screen.findByText('Mail logged for Ana Díaz');
  const uploads = mockResponse(uploadRoute, notice);

  await pressButton('Try again');

  await waitFor(() => expect(uploads).toHaveLength(1));
  expect(logRequests).toHaveLength(1);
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

it('keeps the photo when the notice is not saved', async () => {
  mockError(logRoute, 500, 'server_error');
  await takePhoto();

  await pressButton('Save and notify Ana');

  expect(
    await screen.findByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove photo' }),
  ).toBeOnTheScreen();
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

it('promises no notification when notifications are off', async () => {
  mockDeskMember({ ...notice.member, notificationsEnabled: false });

  await renderLoadedDeskScreen(LogMailScreen, {
    params: { memberId: notice.memberId },
  });

  expect(screen.getByText("Ana won't be notified")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
