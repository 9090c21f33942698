import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { CachedImage, imageCache } from './CachedImage';
import { connectivity } from './connectivity';
import { DatePicker, isDatePickerInline } from './DatePicker';
import { documentPicker } from './documentPicker';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { getServerSettings } from './server';
import { sharing } from './sharing';
import { system } from './system';

/** Everything that exists only on a phone. dev/standIns has the same shape for the browser. */
export const deviceAdapters = {
  CachedImage,
  connectivity,
  DatePicker,
  documentPicker,
  imageCache,
  isDatePickerInline,
  photoPicker,
  printer,
  server: getServerSettings(__DEV__),
  sharing,
  storage: createAsyncStorage('sizerun'),
  system,
};
