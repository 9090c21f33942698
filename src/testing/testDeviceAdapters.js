import { Image, View } from 'react-native';

/** `setConnected` switches airplane mode off and on. */
function createConnectivity(isInitiallyConnected) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isInitiallyConnected);
      return () => listeners.delete(listener);
    },
    setConnected: isConnected => listeners.forEach(listener => listener(isConnected)),
  };
}

export function createTestDeviceAdapters({ storage, isConnected, serverAddress }) {
  return {
    storage,
    connectivity: createConnectivity(isConnected),
    printer: { printHtml: jest.fn() },
    sharing: { sharePdf: jest.fn(), shareFile: jest.fn(), shareText: jest.fn() },
    photoPicker: { pickPhotos: jest.fn(async () => ({ status: 'cancelled', files: [] })) },
    documentPicker: { pickSpreadsheet: jest.fn(async () => null) },
    system: { openSettings: jest.fn(), getLanguageTag: () => 'en-US', getTimeZone: () => 'UTC' },
    server: { defaultAddress: serverAddress, isHttpsRequired: true },
    imageCache: { preload: jest.fn() },
    CachedImage: ({ uri, ...props }) => <Image source={{ uri }} {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    isDatePickerInline: false,
  };
}
