import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { listOutdatedKeys } from '../../src/api/changeEvents';
import { invalidateKeys } from '../../src/api/client/requestHooks';
import MailPhotosScreen from '../../src/screens/inbox/MailPhotosScreen';
import { buildMailNotice } from '../factories/inbox';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { API_URL, mockError, mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const fileSharing = createFakeFileSharing();

let queryClient;

beforeEach(async () => {
  mockResponse(
    'GET /mail-notices/{mailNoticeId}',
    buildMailNotice({ scanPageUrls: ['/page-1', '/page-2'] }),
  );
  ({ queryClient } = await renderLoadedScreen(MailPhotosScreen, {
    params: { noticeId: 'notice-1', pageIndex: 0 },
    deviceServices: { fileSharing },
  }));
});

it('stops at the last page', async () => {
  await pressButton('Next page');

  expect(screen.getByLabelText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('shares the page on screen', async () => {
  await pressButton('Next page');

  await pressButton('Save or share');

  expect(fileSharing.shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({
      uri: `${API_URL}/page-2`,
      mimeType: 'image/jpeg',
    }),
  );
});

it('shows the photo again on Retry after a failed load', async () => {
  fireEvent(screen.getByLabelText('Page 1 of 2'), 'error', {
    nativeEvent: { error: 'timeout' },
  });

  await pressButton('Retry');

  expect(screen.getByLabelText('Page 1 of 2')).toBeOnTheScreen();
});

it('removes the page once the mail is reassigned', async () => {
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  mockError('GET /mail-notices/{mailNoticeId}', 404, 'not_found');

  await act(async () =>
    invalidateKeys(queryClient, listOutdatedKeys('mail-notice:changed')),
  );

  await screen.findByText('Nothing here now');
  expect(screen.queryByLabelText('Page 1 of 2')).not.toBeOnTheScreen();
  expect(screen.queryByText('Save or share')).not.toBeOnTheScreen();
});
