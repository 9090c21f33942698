import { useDeviceAdapters } from '../context/DeviceAdaptersContext';

/** Returns the region of the device's language tag, such as "CN" for "zh-Hans-CN", or undefined. */
export function useDeviceRegion() {
  const { system } = useDeviceAdapters();
  return /[-_]([A-Z]{2})(?:[-_]|$)/.exec(system.getLanguageTag())?.[1];
}
