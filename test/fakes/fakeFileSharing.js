export function createFakeFileSharing() {
  return { shareRemoteFile: jest.fn().mockResolvedValue() };
}
