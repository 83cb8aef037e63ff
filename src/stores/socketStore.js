import { create } from 'zustand';
import { useIsOnline } from './connectivityStore';

/** `connectedSocket` is null while the socket is down; `refusalCode` is set if the server refused it. */
export const useSocketStore = create(() => ({
  connectedSocket: null,
  refusalCode: null,
}));

/** False offline too, because a socket notices a lost network only at its next ping. */
export function useIsSocketConnected() {
  const isOnline = useIsOnline();
  return useSocketStore(state => state.connectedSocket !== null) && isOnline;
}

export function useIsSocketLimitReached() {
  return useSocketStore(state => state.refusalCode === 'too_many_sockets');
}
