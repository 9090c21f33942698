import { Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
