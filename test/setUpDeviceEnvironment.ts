import { timeoutManager } from '@tanstack/react-query';
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: {
    MediaCollection: { copyToMediaStore: jest.fn() },
    fs: { stat: jest.fn(), cp: jest.fn(), dirs: { LegacyDownloadDir: '/sdcard/Download' } },
  },
}));

setUpTests();

// A query's garbage collection timer would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref()),
  clearTimeout: (timerId) => clearTimeout(timerId),
  setInterval: (callback, delay) => Number(setInterval(callback, delay)),
  clearInterval: (timerId) => clearInterval(timerId),
});
