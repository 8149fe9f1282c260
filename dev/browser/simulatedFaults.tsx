import type { AppServices } from '../../src/services/appServices';
import { StorageFullError } from '../../src/services/serviceErrors';

/** Set `sessionStorage.fault` to one of these to see a loading or an error state. */
export type SimulatedFault = 'storage-full' | 'read-error' | 'no-response' | 'crash';

function isFaultActive(fault: SimulatedFault): boolean {
  return sessionStorage.getItem('fault') === fault;
}

async function simulateReadFault(): Promise<void> {
  if (isFaultActive('read-error')) {
    throw new Error('Simulated read error');
  }
  if (isFaultActive('no-response')) {
    await new Promise(() => undefined);
  }
}

async function simulateWriteFault(path: string): Promise<void> {
  await simulateReadFault();
  if (isFaultActive('storage-full')) {
    throw new StorageFullError(path);
  }
}

export function addSimulatedFaults(services: AppServices): AppServices {
  const { fileStorage, downloadsWriter, DialogContainer } = services;
  return {
    ...services,
    fileStorage: {
      ...fileStorage,
      listDirectory: (path) => simulateReadFault().then(() => fileStorage.listDirectory(path)),
      writeFile: (path, bytes) =>
        simulateWriteFault(path).then(() => fileStorage.writeFile(path, bytes)),
    },
    downloadsWriter: {
      saveFile: (file) => simulateWriteFault(file.name).then(() => downloadsWriter.saveFile(file)),
    },
    DialogContainer(props) {
      if (isFaultActive('crash')) {
        throw new Error('Simulated render error');
      }
      return <DialogContainer {...props} />;
    },
  };
}
