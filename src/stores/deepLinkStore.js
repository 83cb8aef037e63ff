import { create } from 'zustand';

/** `pendingPath` holds a deep link, such as `/invoices/42`, until the signed-in navigator can open it. */
export const useDeepLinkStore = create(() => ({ pendingPath: null }));
