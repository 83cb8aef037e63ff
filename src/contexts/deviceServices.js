import { createContext, use } from 'react';

/** The device capabilities that the entry point hands to App. `src/device/` has the real ones. */
export const DeviceServicesContext = createContext(null);

export function useDeviceServices() {
  return use(DeviceServicesContext);
}
