import { Linking } from 'react-native';
import { system } from './system';

test("opens the app's page in the system settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("reads the device's language and time zone", () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'vi-VN', timeZone: 'Asia/Ho_Chi_Minh' });

  expect([system.getLanguageTag(), system.getTimeZone()]).toEqual(['vi-VN', 'Asia/Ho_Chi_Minh']);
});
