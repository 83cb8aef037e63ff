import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const DOWNLOAD_TIMEOUT_MS = 15_000;

const activeDownloads = new Set();

class DownloadError extends Error {
  name = 'DownloadError';
  code = 'download_failed';
}

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

async function downloadFile({ uri, headers, fileName }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  activeDownloads.add(controller);
  try {
    return await File.downloadFileAsync(uri, new File(directory, fileName), {
      headers,
      idempotent: true,
      signal: controller.signal,
    });
  } catch (cause) {
    throw new DownloadError(`Download of fileName=${fileName} failed`, {
      cause,
    });
  } finally {
    clearTimeout(timer);
    activeDownloads.delete(controller);
  }
}

export const fileSharing = {
  /** Saves the file, then opens the share sheet. Rejects, without sharing, on an HTTP error status. */
  async shareRemoteFile({ uri, headers, fileName, mimeType }) {
    const file = await downloadFile({ uri, headers, fileName });
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  /** Also aborts downloads in flight, so that none is shared after sign-out. */
  async deleteSavedFiles() {
    activeDownloads.forEach(controller => controller.abort());
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
