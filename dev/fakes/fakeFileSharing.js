/** A browser download stands in for the share sheet. */
export const fakeFileSharing = {
  async shareRemoteFile({ uri, headers, fileName }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} answered ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },

  // The browser owns its downloads.
  async deleteSavedFiles() {},
};
