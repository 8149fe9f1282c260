import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { ApiClient } from '../api/apiClient';
import type { SecureStorage } from '../api/apiSession';
import type { AppServices } from './appServices';
import { encodePngWithSkia } from './skiaImages';

type CommonServices = Pick<
  AppServices,
  'keyValueStorage' | 'clock' | 'generateId' | 'encodePng' | 'apiClient'
>;

/** The services whose libraries run everywhere and therefore need no stand-in. */
export function createCommonServices(
  apiUrl: string | undefined,
  secureStorage: SecureStorage,
): CommonServices {
  return {
    keyValueStorage: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    encodePng: encodePngWithSkia,
    apiClient: new ApiClient({
      baseUrl: apiUrl,
      fetch,
      secureStorage,
      generateDeviceId: randomUUID,
    }),
  };
}
