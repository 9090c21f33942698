import { NativeModules } from 'react-native';
import { getServerSettings } from './server';

jest.mock('../../../app.json', () => ({ serverAddress: 'https://shop.example' }));

test("a debug build uses Metro's host and allows HTTP", () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://10.0.2.2:8081/index.bundle?platform=android' });

  expect(getServerSettings(true)).toEqual({
    defaultAddress: 'http://10.0.2.2:8080',
    isHttpsRequired: false,
  });
});

test('a release build uses the address in app.json and requires HTTPS', () => {
  expect(getServerSettings(false)).toEqual({
    defaultAddress: 'https://shop.example',
    isHttpsRequired: true,
  });
});
