import { act, screen, waitFor } from '@testing-library/react-native';
import ToastMessage from 'react-native-toast-message';
import { z } from 'zod/v3';
import { useStartBillingRun } from '../../../src/api/billing/deskBillingRuns';
import { useDeleteRoom } from '../../../src/api/bookings/deskRooms';
import { useAnnounceGuest } from '../../../src/api/guests/guests';
import MarkCollectedButton from '../../../src/components/inbox/mail/MarkCollectedButton';
import FormScreen from '../../../src/components/layout/FormScreen';
import MutationDialog from '../../../src/components/ui/MutationDialog';
import TextField from '../../../src/components/ui/TextField';
import { useApiForm } from '../../../src/hooks/useApiForm';
import { setServerStatus } from '../../../src/stores/connectivityStore';
import { endSession } from '../../../src/stores/sessionStore';
import { useWriteNoticeStore } from '../../../src/stores/writeNoticeStore';
import { buildGuest } from '../../factories/guests';
import { buildDeskMailNotice } from '../../factories/inbox';
import {
  mockAmountChange,
  mockDelayedResponse,
  mockError,
  mockNetworkError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const ROUTE = 'POST /guests';
const SUBMIT_TITLE = 'Tell reception';

async function submitGuestForm() {
  const view = renderScreen(GuestForm);
  fillFields({ Name: 'Helen' });
  await pressButton(SUBMIT_TITLE);
  return view;
}

function GuestForm() {
  const announceGuest = useAnnounceGuest();
  const form = useApiForm({
    schema: z.object({ name: z.string() }),
    defaultValues: { name: '' },
    onSubmit: values => announceGuest.mutateAsync(values).then(() => 'Saved'),
  });
  return (
    <FormScreen form={form} submitTitle={SUBMIT_TITLE}>
      <TextField name="name" label="Name" />
    </FormScreen>
  );
}

function getKey(request) {
  return request.headers['idempotency-key'];
}

it('hides an earlier toast when a write fails', async () => {
  const hideToast = jest.spyOn(ToastMessage, 'hide');
  mockError(ROUTE, 422, 'guest_time_passed');

  await submitGuestForm();

  await waitFor(() => expect(hideToast).toHaveBeenCalled());
});

describe('after Back during a save', () => {
  let response;
  let view;

  beforeEach(async () => {
    response = mockDelayedResponse(ROUTE);
    view = await submitGuestForm();
    view.goBack();
  });

  it('reports a success without closing another screen', async () => {
    view.coverScreen();

    await response.sendResponse(buildGuest());

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(view.getRouteName()).toBe('Next');
  });

  it('reports a refusal, with no retry', async () => {
    await response.sendResponse({ code: 'guest_time_passed' }, 422);

    expect(
      await screen.findByText("“Tell reception” didn't go through"),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('shows what was typed with a refusal', async () => {
    await response.sendResponse({ code: 'guest_time_passed' }, 422);

    expect(await screen.findByText('Name: Helen')).toBeOnTheScreen();
  });

  it('reports nothing to the next member after a sign-out', async () => {
    act(endSession);

    await waitFor(() => expect(view.queryClient.isMutating()).toBe(0));
    expect(useWriteNoticeStore.getState().notices).toEqual([]);
  });

  it('resends the same request from the report of a failure', async () => {
    await response.sendResponse({ code: 'server_error' }, 500);
    const requests = mockResponse(ROUTE, buildGuest());

    await pressButton('Try again');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(requests).toEqual(response.requests);
  });
});

it('closes a form that was covered during its save once it shows again', async () => {
  const { sendResponse } = mockDelayedResponse(ROUTE);
  const view = await submitGuestForm();
  view.coverScreen();
  await sendResponse(buildGuest());
  await screen.findByText('Saved');

  view.goBack();

  await waitFor(() => expect(view.getRouteName()).toBe('Previous'));
});

describe('after a lost response', () => {
  let lostRequests;
  let view;

  beforeEach(async () => {
    lostRequests = mockNetworkError(ROUTE);
    view = await submitGuestForm();
    await screen.findByText(/won't be saved twice/);
    act(() => setServerStatus('reachable'));
    fillFields({ Name: 'Helen Park' });
  });

  it('sends edited values with the same key', async () => {
    const requests = mockResponse(ROUTE, buildGuest());

    await pressButton(SUBMIT_TITLE);

    await screen.findByText('Saved');
    expect(getKey(requests[0])).toBe(getKey(lostRequests[0]));
  });

  it('says that the first attempt was saved, and closes', async () => {
    mockError(ROUTE, 409, 'idempotency_key_reused');

    await pressButton(SUBMIT_TITLE);

    expect(await screen.findByText('This was already saved')).toBeOnTheScreen();
    expect(view.isScreenOpen()).toBe(false);
  });

  it('does not claim on Back that nothing was saved', async () => {
    view.goBack();

    expect(await screen.findByText(/^We don't know if/)).toBeOnTheScreen();
  });
});

it('does not offer to keep a record while its deletion is in flight', async () => {
  function DeleteDialog() {
    return (
      <MutationDialog
        title="Delete?"
        mutation={useDeleteRoom()}
        variables="room-1"
        confirmTitle="Delete"
        closeTitle="Keep room"
      />
    );
  }
  mockPendingResponse('DELETE /desk/rooms/{roomId}');
  renderScreen(DeleteDialog);

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.queryByText('Keep room')).not.toBeOnTheScreen();
});

it('sends the reverse write on Undo', async () => {
  const notice = buildDeskMailNotice();
  mockResponse('POST /desk/mail-notices/{mailNoticeId}/collect', notice);
  const requests = mockResponse(
    'POST /desk/mail-notices/{mailNoticeId}/reopen',
    notice,
  );
  renderScreen(() => <MarkCollectedButton notice={notice} />);
  await pressButton(/^Mark collected/);

  await pressButton('Undo');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({ mailNoticeId: notice.id });
});

it('closes a dialog whose amount has changed, and shows the new one', async () => {
  const onClose = jest.fn();
  function RunDialog() {
    return (
      <MutationDialog
        title="Bill?"
        mutation={useStartBillingRun()}
        variables={{}}
        confirmTitle="Issue"
        onClose={onClose}
      />
    );
  }
  mockAmountChange('POST /desk/billing-runs', '1264.40');
  renderScreen(RunDialog);

  await pressButton('Issue');

  expect(await screen.findByText(/It is now \$1,264\.40/)).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalled();
});
