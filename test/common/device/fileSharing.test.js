import { Directory, File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { fileSharing } from '../../../src/device/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeEntry {
    static downloadFileAsync = jest.fn();
    exists = true;

    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  Object.assign(FakeEntry.prototype, { create: jest.fn(), delete: jest.fn() });
  return {
    Directory: FakeEntry,
    File: FakeEntry,
    Paths: { cache: { uri: 'file:///cache' } },
  };
});

const PDF = {
  uri: 'http://portico.test/invoices/invoice-1/pdf',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'INV-00142.pdf',
  mimeType: 'application/pdf',
};
const SAVED_URI = 'file:///cache/downloads/INV-00142.pdf';

function stubStalledDownload() {
  File.downloadFileAsync.mockImplementation(
    (uri, file, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  File.downloadFileAsync.mockImplementation(async (uri, file) => file);
});

it('opens the share sheet with the saved file', async () => {
  await fileSharing.shareRemoteFile(PDF);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(SAVED_URI, {
    mimeType: 'application/pdf',
    dialogTitle: 'INV-00142.pdf',
  });
});

it('downloads with the session header and overwrites an earlier copy', async () => {
  await fileSharing.shareRemoteFile(PDF);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    PDF.uri,
    expect.objectContaining({ uri: SAVED_URI }),
    expect.objectContaining({ headers: PDF.headers, idempotent: true }),
  );
});

it('opens no share sheet when the server refuses the download', async () => {
  File.downloadFileAsync.mockRejectedValue(
    new Error('response has status 401'),
  );

  await expect(fileSharing.shareRemoteFile(PDF)).rejects.toMatchObject({
    code: 'download_failed',
  });

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

it('aborts a download after 15 s', async () => {
  stubStalledDownload();
  const result = fileSharing.shareRemoteFile(PDF);

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'download_failed' });
});

it('aborts a download when the saved files are deleted', async () => {
  stubStalledDownload();
  const result = fileSharing.shareRemoteFile(PDF);

  fileSharing.deleteSavedFiles();

  await expect(result).rejects.toMatchObject({ code: 'download_failed' });
});

it('deletes the download directory', async () => {
  await fileSharing.deleteSavedFiles();

  expect(Directory.prototype.delete.mock.contexts).toMatchObject([
    { uri: 'file:///cache/downloads' },
  ]);
});
