import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/native';

const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
