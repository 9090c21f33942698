import { createContext, useContext } from 'react';

export const DeviceAdaptersContext = createContext(null);

/** Returns what the entry point passed to `<App deviceAdapters>`. */
export const useDeviceAdapters = () => useContext(DeviceAdaptersContext);
