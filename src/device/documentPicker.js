import * as DocumentPicker from 'expo-document-picker';

export const documentPicker = {
  /** Resolves to a file that FormData accepts, or to null if the user cancels. */
  async pickDocument() {
    // No type filter: Android providers label CSV files inconsistently.
    const result = await DocumentPicker.getDocumentAsync();
    if (result.canceled) return null;
    const { uri, name, size, mimeType } = result.assets[0];
    return { uri, name, size, type: mimeType ?? 'application/octet-stream' };
  },
};
