import { create } from 'zustand';

/** A sheet is a native window above the app's, so a toast or a notice waits until none is open. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet() {
  addToOpenSheetCount(1);
  return () => addToOpenSheetCount(-1);
}

function addToOpenSheetCount(change) {
  useSheetStore.setState(state => ({
    openSheetCount: state.openSheetCount + change,
  }));
}

/** Calls `callback` now, or when the last sheet closes.  */
export function callWhenSheetsClose(callback) {
  const unsubscribe = useSheetStore.subscribe(callIfClosed);
  function callIfClosed({ openSheetCount }) {
    if (openSheetCount > 0) return;
    unsubscribe();
    callback();
  }
  callIfClosed(useSheetStore.getState());
}
