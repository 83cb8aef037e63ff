import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import DeskMailNoticeScreen from '../../../src/screens/inbox/desk/DeskMailNoticeScreen';
import EditTrackingNumberScreen from '../../../src/screens/inbox/desk/EditTrackingNumberScreen';
import {
  PHOTO_URL,
  PICKED_PHOTO,
  buildDeskMailNotice,
} from '../../factories/inbox';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import {
  renderLoadedDeskScreen,
  renderDeskScreen,
} from '../../support/renderScreen';
import {
  chooseMenuAction,
  fillFields,
  pressButton,
} from '../../support/userActions';

const route = 'GET /desk/mail-notices/{mailNoticeId}';
const pageRoute = 'POST /desk/mail-notices/{mailNoticeId}/scan-pages';
const completeRoute = 'POST /desk/mail-notices/{mailNoticeId}/request/complete';
const renderOptions = {
  params: { noticeId: 'notice-1' },
  deviceServices: { photoPicker: { pickPhoto: async () => PICKED_PHOTO } },
};
const { member } = buildDeskMailNotice();
const startedScan = { requestedAction: 'scan', scanPageUrls: [PHOTO_URL] };

function openNotice(overrides) {
  mockResponse(route, buildDeskMailNotice(overrides));
  return renderDeskScreen(DeskMailNoticeScreen, renderOptions);
}

beforeEach(() => mockDeskMember(member));

it('shows the loaded content', async () => {
  mockResponse(route, buildDeskMailNotice());

  renderDeskScreen(DeskMailNoticeScreen, { ...renderOptions });

  expect(await screen.findByText('Ana Díaz')).toBeOnTheScreen();
});

it('closes once the notice is deleted', async () => {
  mockResponse('DELETE /desk/mail-notices/{mailNoticeId}');
  const { isScreenOpen } = openNotice();

  await chooseMenuAction('Delete');
  await pressButton('Delete notice');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('offers no Delete for a notice that cannot be deleted', async () => {
  openNotice({ isDeletable: false });

  await pressButton(/^More actions/);

  expect(await screen.findByText('Edit')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});

it('undoes a collection', async () => {
  mockResponse(
    'POST /desk/mail-notices/{mailNoticeId}/reopen',
    buildDeskMailNotice(),
  );
  openNotice({ status: 'collected' });

  await pressButton('Mark as still waiting');

  expect(await screen.findByText('Marked as waiting')).toBeOnTheScreen();
});

it('reports that a discard request was withdrawn', async () => {
  mockError(completeRoute, 409, 'mail_request_changed');
  openNotice({ requestedAction: 'discard' });

  await pressButton('Mark discarded');
  await pressButton('Discard');

  expect(await screen.findByText(/just changed, withdrawn/)).toBeOnTheScreen();
});

describe('scanning', () => {
  it('cannot send a scan without pages', async () => {
    openNotice({ requestedAction: 'scan' });

    expect(
      await screen.findByRole('button', { name: 'Send scan to Ana' }),
    ).toBeDisabled();
  });

  it('cannot send a scan while a page uploads', async () => {
    mockPendingResponse(pageRoute);
    openNotice(startedScan);

    await pressButton('Camera');

    await screen.findByText('Uploading page 2…');
    expect(
      screen.getByRole('button', { name: 'Send scan to Ana' }),
    ).toBeDisabled();
  });

  it('adds a page on a retry of its failed upload', async () => {
    mockError(pageRoute, 500, 'server_error');
    openNotice({ requestedAction: 'scan' });
    await pressButton('Camera');
    await screen.findByText("The photo wasn't uploaded");
    mockResponse(pageRoute, buildDeskMailNotice(startedScan));
    mockResponse(route, buildDeskMailNotice(startedScan));

    await pressButton('Retry upload');

    expect(await screen.findByText('Page 1')).toBeOnTheScreen();
  });

  it('removes a page after asking', async () => {
    const requests = mockResponse(
      'DELETE /desk/mail-notices/{mailNoticeId}/photos/{photoId}',
      buildDeskMailNotice(),
    );
    openNotice(startedScan);

    await pressButton('Edit page 1');
    await pressButton('Remove page');
    await pressButton('Remove');

    await screen.findByText('Page removed');
    expect(requests[0].params.photoId).toBe('photo-1');
  });

  it('replaces a page', async () => {
    const requests = mockResponse(
      'PUT /desk/mail-notices/{mailNoticeId}/photos/{photoId}',
      buildDeskMailNotice(),
    );
    openNotice(startedScan);
    await pressButton('Edit page 1');

    const sheet = screen
      .UNSAFE_getAllByType(Modal)
      .find(modal => modal.props.visible);
    await userEvent.press(
      within(sheet).getByRole('button', {
        name: 'Camera',
      }),
    );

    await screen.findByText('Page replaced');
    expect(requests[0].params.photoId).toBe('photo-1');
  });

  it('sends the scan', async () => {
    const requests = mockResponse(completeRoute, buildDeskMailNotice());
    openNotice(startedScan);

    await pressButton('Send scan to Ana');

    await screen.findByText('Scan sent');
    expect(requests[0].body).toEqual({ action: 'scan' });
  });
});

describe('the tracking number of forwarded mail', () => {
  it.each([
    [null, 'Add tracking number'],
    ['1Z999', 'Edit tracking number'],
  ])('%p opens its form with %p', async (trackingNumber, buttonName) => {
    const { navigations } = openNotice({ status: 'forwarded', trackingNumber });

    await pressButton(buttonName);

    expect(navigations).toEqual([
      { name: 'EditTrackingNumber', params: renderOptions.params },
    ]);
  });

  it('is saved with the version on screen', async () => {
    const notice = buildDeskMailNotice({ status: 'forwarded' });
    mockResponse(route, notice);
    const requests = mockResponse(
      'PUT /desk/mail-notices/{mailNoticeId}/tracking-number',
      notice,
    );
    await renderLoadedDeskScreen(EditTrackingNumberScreen, renderOptions);
    fillFields({ 'Tracking number': '1Z888' });

    await pressButton('Save');

    await screen.findByText('Tracking number saved');
    expect(requests[0].body).toEqual({ trackingNumber: '1Z888', version: 1 });
  });
});

it('promises no notification of a discard when notifications are off', async () => {
  mockDeskMember({ ...member, notificationsEnabled: false });
  openNotice({ requestedAction: 'discard' });
  await screen.findByText("Ana won't be notified");

  await pressButton('Mark discarded');

  expect(screen.queryByText(/is told/)).not.toBeOnTheScreen();
});
