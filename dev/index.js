import { createNavigationContainerRef } from '@react-navigation/native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { standIns } from './standIns';

// Screenshot scenes and end-to-end tests open routes through this reference.
window.navigationRef = createNavigationContainerRef();

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { deviceAdapters: standIns, navigationRef: window.navigationRef },
});
