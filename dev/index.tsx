import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppServices } from '../src/services/appServices';
import { reportApiStatus, resolveApiUrl } from './apiConnection';
import { loadCanvasKit } from './browser/loadCanvasKit';

// The app's modules are required and not imported, because in a browser Skia can be evaluated only
// after CanvasKit has loaded, and the device implementations cannot be evaluated at all.

function startApp(services: AppServices): void {
  const { App } = require('../App') as typeof import('../App');
  registerRootComponent(() => <App services={services} />);
  if (__DEV__) {
    void reportApiStatus(services.apiClient);
  }
}

if (Platform.OS === 'web') {
  void loadCanvasKit().then(() => {
    const { createBrowserServices } =
      require('./browser/browserServices') as typeof import('./browser/browserServices');
    // Playwright stores the address of its own server as `apiUrl`.
    startApp(createBrowserServices(localStorage.getItem('apiUrl') ?? resolveApiUrl(location.host)));
  });
} else {
  const { createDeviceServices } =
    require('../src/services/device/deviceServices') as typeof import('../src/services/device/deviceServices');
  startApp(createDeviceServices(resolveApiUrl(Constants.expoConfig?.hostUri)));
}
