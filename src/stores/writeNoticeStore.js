import { create } from 'zustand';

/** Outcomes that the user must acknowledge, oldest first. A notice is `{ title, message, retry?, enteredText? }`. */
export const useWriteNoticeStore = create(() => ({ notices: [] }));

export function addWriteNotice(notice) {
  useWriteNoticeStore.setState(({ notices }) => ({
    notices: [...notices, notice],
  }));
}

export function dismissWriteNotice() {
  useWriteNoticeStore.setState(({ notices }) => ({
    notices: notices.slice(1),
  }));
}

export function eraseWriteNotices() {
  useWriteNoticeStore.setState({ notices: [] });
}
