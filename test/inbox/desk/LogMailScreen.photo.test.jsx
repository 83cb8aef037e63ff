import { screen, waitFor } from '@testing-library/react-native';
import { mockError, mockResponse } from '../../support/mockApi';
import {
  ANA_ROW,
  notice,
  photoPicker,
  renderLogMail,
} from '../../support/renderLogMail';
import { pressButton } from '../../support/userActions';

const UPLOAD_ROUTE = 'PUT /desk/mail-notices/{mailNoticeId}/photo';

async function logWithPhoto() {
  const view = await renderLogMail();
  await pressButton('Add photo');
  await pressButton('Camera');
  await pressButton(ANA_ROW);
  await screen.findByText('1 logged.', { includeHiddenElements: true });
  return view;
}

it('is uploaded to the new notice', async () => {
  const uploads = mockResponse(UPLOAD_ROUTE, notice);

  await logWithPhoto();

  await waitFor(() => expect(uploads).toHaveLength(1));
  expect(uploads[0].params).toEqual({ mailNoticeId: notice.id });
});

it('is not needed when the camera is denied', async () => {
  photoPicker.pickPhoto.mockRejectedValueOnce({ code: 'camera_denied' });
  await renderLogMail();
  await pressButton('Add photo');
  await pressButton('Camera');
  await screen.findByText(/can't use the camera/);
  await pressButton('Close');

  await pressButton(ANA_ROW);

  expect(await screen.findByText('1 logged.')).toBeOnTheScreen();
});

it.each([
  [413, 'photo_file_too_large', 'That photo is larger than 15 MB.'],
  [422, 'photo_too_large', /50 megapixels at most/],
])('names the limit after a %i %s', async (status, code, expectedText) => {
  mockError(UPLOAD_ROUTE, status, code);

  await logWithPhoto();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('is resent without logging the mail again', async () => {
  mockError(UPLOAD_ROUTE, 500, 'server_error');
  const { logRequests } = await logWithPhoto();
  await screen.findByText('Try again');
  const uploads = mockResponse(UPLOAD_ROUTE, notice);

  await pressButton('Try again');

  await waitFor(() => expect(uploads).toHaveLength(1));
  expect(logRequests).toHaveLength(1);
});
