import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../api/apiClient';
import type { AppServices } from './appServices';
import { encodePngWithSkia } from './skiaImages';

type CommonServices = Pick<
  AppServices,
  'keyValueStorage' | 'clock' | 'generateId' | 'encodePng' | 'apiClient'
>;

/** The services whose libraries run everywhere and therefore need no stand-in. */
export function createCommonServices(apiUrl: string | undefined): CommonServices {
  return {
    keyValueStorage: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    encodePng: encodePngWithSkia,
    apiClient: apiUrl ? createApiClient(apiUrl) : undefined,
  };
}
