// Hermes has no crypto.getRandomValues, which uuid and Firestore call.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App.jsx';
import { name as appName } from './app.json';
import { settings } from './src/config/index.js';
import { createNativeServices } from './src/services/native/createNativeServices.js';

const services = createNativeServices(settings);

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
