import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import openApi from '../../../server/openapi.json';
import { describeRowError } from '../../../src/components/accounts/import/importLabels';
import ImportMembersScreen from '../../../src/screens/accounts/desk/ImportMembersScreen';
import { buildImportPreview, buildImportRow } from '../../factories/accounts';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const PREVIEW_ROUTE = 'POST /desk/members/import/preview';
const IMPORT_ROUTE = 'POST /desk/members/import';
const IMPORT_BUTTON = 'Import and invite 1 member';
const FILE = {
  uri: 'file:///members.csv',
  name: 'members.csv',
  size: 120,
  type: 'text/csv',
};

async function chooseFile(file = FILE) {
  const view = renderDeskScreen(ImportMembersScreen, {
    deviceServices: { documentPicker: { pickDocument: async () => file } },
  });
  await pressButton('Choose a CSV file');
  return view;
}

it('imports only after the preview is confirmed', async () => {
  mockResponse(PREVIEW_ROUTE, buildImportPreview());
  const requests = mockResponse(IMPORT_ROUTE, buildImportPreview());
  const { isScreenOpen } = await chooseFile();
  await screen.findByText('José Núñez');
  expect(requests).toHaveLength(0);

  await pressButton(IMPORT_BUTTON);

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests).toHaveLength(1);
});

it('names the row, value and fix of an error, and offers no import', async () => {
  const error = {
    rowNumber: 3,
    column: 'openingBalance',
    value: '1.234',
    code: 'ambiguous_amount',
    message: '',
  };
  mockResponse(
    PREVIEW_ROUTE,
    buildImportPreview({ errorCount: 1, errors: [error] }),
  );

  await chooseFile();

  expect(await screen.findByText('Row 3 · Opening balance')).toBeOnTheScreen();
  expect(screen.getByText(/^“1.234” .* two decimals/)).toBeOnTheScreen();
  expect(screen.queryByText(IMPORT_BUTTON)).not.toBeOnTheScreen();
});

it.each([
  [{ newMemberCount: 0 }, 'Everyone is already a member'],
  [{ ignoredColumns: ['Fax', 'Saldo'] }, 'Columns left out: Fax, Saldo'],
])('describes a preview with %j', async (overrides, expectedText) => {
  mockResponse(PREVIEW_ROUTE, buildImportPreview(overrides));

  await chooseFile();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains why a file is unusable', async () => {
  mockError(PREVIEW_ROUTE, 422, 'import_unreadable');

  await chooseFile();

  expect(await screen.findByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
});

it('refuses a file over 2 MB without uploading it', async () => {
  await chooseFile({ ...FILE, size: 3_000_000 });

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
});

it('loads the preview on Retry after a server error', async () => {
  mockError(PREVIEW_ROUTE, 500, 'server_error');
  await chooseFile();
  await screen.findByText("We couldn't load this");
  mockResponse(PREVIEW_ROUTE, buildImportPreview());

  await pressButton('Retry');

  expect(await screen.findByText('José Núñez')).toBeOnTheScreen();
});

it('keeps the preview after a failed import', async () => {
  mockResponse(PREVIEW_ROUTE, buildImportPreview());
  mockError(IMPORT_ROUTE, 500, 'server_error');
  await chooseFile();

  await pressButton(IMPORT_BUTTON);

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
});

it('cannot import when offline', async () => {
  mockResponse(PREVIEW_ROUTE, buildImportPreview());
  await chooseFile();
  await screen.findByText(IMPORT_BUTTON);

  setOffline();

  expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeDisabled();
});

it('shows the rows of one company together', async () => {
  const rows = [
    buildImportRow(),
    buildImportRow({
      rowNumber: 3,
      name: 'Ben Ito',
      company: 'Kiln',
      companyIndex: 1,
    }),
    buildImportRow({ rowNumber: 4, name: 'Inés Roca', company: 'FARO' }),
  ];
  mockResponse(PREVIEW_ROUTE, buildImportPreview({ rows }));

  await chooseFile();

  await screen.findByText('Faro · one invoice');
  const names = screen
    .getAllByText(/^(José|Ben|Inés) /)
    .map(element => element.props.children);
  expect(names).toEqual(['José Núñez', 'Inés Roca', 'Ben Ito']);
});

it('imports with the options that were previewed', async () => {
  const previewRequests = mockResponse(PREVIEW_ROUTE, buildImportPreview());
  const importRequests = mockResponse(IMPORT_ROUTE, buildImportPreview());
  await chooseFile();
  fireEvent(
    await screen.findByLabelText('One invoice per company'),
    'valueChange',
    true,
  );
  await pressControl('tab', 'March 1');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeEnabled(),
  );

  await pressButton(IMPORT_BUTTON);

  await screen.findByText('1 member imported');
  const expectedQuery = { groupByCompany: 'true', startMonth: 'next' };
  expect(previewRequests.at(-1).query).toEqual(expectedQuery);
  expect(importRequests[0].query).toEqual(expectedQuery);
});

it('cannot import while the preview is for other options', async () => {
  mockResponse(PREVIEW_ROUTE, buildImportPreview());
  await chooseFile();
  await screen.findByText(IMPORT_BUTTON);
  mockPendingResponse(PREVIEW_ROUTE);

  await pressControl('tab', 'March 1');

  expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeDisabled();
});

it('has a message for every row error code', () => {
  const codes = openApi.components.schemas.ImportRowError.properties.code.enum;

  expect(codes.filter(code => !describeRowError({ code }))).toEqual([]);
});
