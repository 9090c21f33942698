// Hermes lacks crypto.getRandomValues and Intl.PluralRules; both must exist before the app loads.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { deviceAdapters } from './src/services/device';

function PhoneApp() {
  return <App deviceAdapters={deviceAdapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
