import { create } from 'zustand';

/** The height of the footer or tab bar that is in front, with its safe area. */
export const useBottomBarStore = create(() => ({ height: 0 }));
