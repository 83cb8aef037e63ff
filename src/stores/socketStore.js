import { create } from 'zustand';
import { useIsOnline } from './connectivityStore';

/** `connectedSocket` is null while the socket is down. */
export const useSocketStore = create(() => ({ connectedSocket: null }));

/** False offline too, because a socket notices a lost network only at its next ping. */
export function useIsSocketConnected() {
  const isOnline = useIsOnline();
  return useSocketStore(state => state.connectedSocket !== null) && isOnline;
}
