import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../contexts/deviceServices';
import { useSessionStore } from '../../stores/sessionStore';
import { createPersistOptions, createQueryClient } from './queryCache';

/** Mounted once per session. A response that arrives after sign-out reaches a discarded client. */
export default function QueryProvider({ memberId, children }) {
  const { fileSharing } = useDeviceServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(memberId, fileSharing),
  );

  useEffect(
    () =>
      useSessionStore.subscribe(session => {
        if (session.memberId !== memberId) queryClient.clear();
      }),
    [memberId, queryClient],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
