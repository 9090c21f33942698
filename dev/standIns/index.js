import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { system } from '../../src/services/device/system';
import { CachedImage, imageCache } from './CachedImage';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { openSettings, printer, sharing } from './output';
import { documentPicker, photoPicker } from './pickers';

const serverAddress = new URLSearchParams(window.location.search).get('server');

/** Browser equivalents of the adapters in src/services/device. */
export const standIns = {
  CachedImage,
  connectivity,
  DatePicker,
  documentPicker,
  imageCache,
  isDatePickerInline: true,
  photoPicker,
  printer,
  server: {
    defaultAddress: serverAddress ?? `http://${window.location.hostname}:8080`,
    isHttpsRequired: false,
  },
  sharing,
  storage: createAsyncStorage('sizerun'),
  system: { ...system, openSettings },
};
