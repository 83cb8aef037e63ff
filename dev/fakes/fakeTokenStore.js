const STORAGE_KEY = 'portico.previewToken';

export const fakeTokenStore = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async token => localStorage.setItem(STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
};
