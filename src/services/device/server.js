import { NativeModules } from 'react-native';
import { serverAddress } from '../../../app.json';

const DEVELOPMENT_SERVER_PORT = 8080;

function getMetroHost() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return scriptURL?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
}

/** A debug build talks to the machine that runs Metro; a release build uses app.json. */
export function getServerSettings(isDebugBuild) {
  if (isDebugBuild) {
    const defaultAddress = `http://${getMetroHost()}:${DEVELOPMENT_SERVER_PORT}`;
    return { defaultAddress, isHttpsRequired: false };
  }
  return { defaultAddress: serverAddress, isHttpsRequired: true };
}
