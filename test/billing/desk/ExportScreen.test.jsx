import { screen, waitFor } from '@testing-library/react-native';
import ExportScreen from '../../../src/screens/billing/desk/ExportScreen';
import { createFakeFileSharing } from '../../fakes/fakeFileSharing';
import { API_URL } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

function renderExport() {
  const fileSharing = createFakeFileSharing();
  renderDeskScreen(ExportScreen, { deviceServices: { fileSharing } });
  return fileSharing;
}

async function chooseRecords(label) {
  await pressButton(/^Records:/);
  await pressControl('radio', label);
}

it("shares last month's invoices by default", async () => {
  const { shareRemoteFile } = renderExport();

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: `${API_URL}/desk/exports/invoices?periodStart=2027-01-01&periodEnd=2027-01-31`,
        mimeType: 'text/csv',
      }),
    ),
  );
});

it.each([
  ['This month', 'payments_2027-02-01_2027-02-28.csv'],
  ['This year', 'payments_2027-01-01_2027-12-31.csv'],
  ['Last year', 'payments_2026-01-01_2026-12-31.csv'],
])('shares the payments of "%s" as %s', async (period, fileName) => {
  const { shareRemoteFile } = renderExport();
  await chooseRecords('Payments');
  await pressControl('radio', period);

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName }),
    ),
  );
});

it('says when the download fails', async () => {
  renderExport().shareRemoteFile.mockRejectedValue({ code: 'download_failed' });

  await pressButton('Export CSV');

  expect(
    await screen.findByText("We couldn't download the file. Try again."),
  ).toBeOnTheScreen();
});

it('cannot export offline', async () => {
  setOffline();

  renderExport();

  expect(
    await screen.findByRole('button', { name: 'Export CSV' }),
  ).toBeDisabled();
});

it("clears the end's error when the start is corrected", async () => {
  renderExport();
  await pressButton(/^From:/);
  await pressButton(/ 20 January 2027/);
  await pressButton(/^To:/);
  await pressButton(/ 10 January 2027/);
  await pressButton('Export CSV');
  await screen.findByText("Can't be before the start");

  await pressButton(/^From:/);
  await pressButton(/ 5 January 2027/);

  await waitFor(() =>
    expect(
      screen.queryByText("Can't be before the start"),
    ).not.toBeOnTheScreen(),
  );
});

it.each([
  ['Invoice lines', 'invoice-lines'],
  ['Credit notes', 'credit-notes'],
  ['Paid from credit', 'credit-payments'],
  ['Refunds', 'refunds'],
  ['Deposits', 'deposits'],
])('shares "%s"', async (label, resource) => {
  const { shareRemoteFile } = renderExport();
  await chooseRecords(label);

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: expect.stringContaining(`/desk/exports/${resource}?`),
      }),
    ),
  );
});

it('shares the member list without a period', async () => {
  const { shareRemoteFile } = renderExport();

  await pressButton('Export the member list');

  expect(shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: `${API_URL}/desk/exports/members` }),
  );
});
