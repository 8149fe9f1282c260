import type { AppServices } from '../../../src/services/appServices';
import type { InstallerHarness } from './installerHarness';

export const FAULTS = [
  'an error',
  'an error after the call took effect',
  'a silently wrong result',
  'a revoked grant',
  'a process death',
] as const;

export type Fault = (typeof FAULTS)[number];

type Method = (...parameters: unknown[]) => Promise<unknown>;

/** Returns services whose call number `faultIndex`, counted across all storage, has `fault`. */
export function injectFault(
  { services, storage }: InstallerHarness,
  fault: Fault,
  faultIndex: number,
) {
  let callCount = 0;

  async function callWithFault(name: string, method: Method, parameters: unknown[]) {
    const [target, bytes] = parameters as [string, Uint8Array];
    switch (fault) {
      case 'a revoked grant':
        storage.isGrantRevoked = true;
        return method(...parameters);
      case 'a silently wrong result':
        if (name === 'writeFile') {
          return method(
            target,
            bytes.map((byte) => byte ^ 1),
          );
        }
        return name === 'listDirectory' ? [] : method(...parameters);
      case 'an error after the call took effect':
        await method(...parameters);
        break;
      default:
        if (name === 'writeFile') {
          await method(target, bytes.slice(0, bytes.length >> 1));
        }
    }
    throw new Error(`Injected ${fault} in ${name}`);
  }

  function wrapService<Service extends object>(service: Service): Service {
    const wrapMethod =
      (name: string, method: Method) =>
      (...parameters: unknown[]) => {
        const callIndex = callCount++;
        if (fault === 'a process death' && callIndex > faultIndex) {
          return Promise.reject(new Error(`${name} was called after the process death`));
        }
        return callIndex === faultIndex
          ? callWithFault(name, method, parameters)
          : method(...parameters);
      };
    return Object.fromEntries(
      Object.entries(service).map(([name, method]) => [name, wrapMethod(name, method as Method)]),
    ) as Service;
  }

  const faultyServices: AppServices = {
    ...services,
    fileStorage: wrapService(services.fileStorage),
    keyValueStorage: wrapService(services.keyValueStorage),
    gameDirectoryAccess: wrapService(services.gameDirectoryAccess),
  };
  return { faultyServices, wasFaultReached: () => callCount > faultIndex };
}
