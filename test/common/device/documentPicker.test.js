import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../../../src/device/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/a.csv', name: 'members.csv', size: 120 };

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(documentPicker.pickDocument()).resolves.toBeNull();
});

it.each([
  ['text/csv', 'text/csv'],
  [undefined, 'application/octet-stream'],
])('maps the MIME type %s to %s', async (mimeType, expectedType) => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, mimeType }],
  });

  await expect(documentPicker.pickDocument()).resolves.toEqual({
    ...ASSET,
    type: expectedType,
  });
});
