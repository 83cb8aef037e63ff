import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

export const fileSharing = {
  /** Saves the file, then opens the share sheet. Rejects, without sharing, on an HTTP error status. */
  async shareRemoteFile({ uri, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(
      uri,
      new File(directory, fileName),
      { headers, idempotent: true },
    );
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async deleteSavedFiles() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
