import { createAppStores } from '../../../src/store/appStores';
import { describeFailure } from '../../../src/store/installMessages';
import { readSlotFiles } from '../../fakes/fakeGameDirectoryAccess';
import { createFakeServices } from '../../fakes/fakeServices';
import { createKingdom } from '../../fakes/testKingdoms';
import { createDraft } from '../../fakes/testWorlds';

const ANDROID_10 = { os: 'android', apiLevel: 29 } as const;

/** Android 10, with Avalon in slot 1 and no grant. */
async function createHarness() {
  const { services, device } = createFakeServices();
  const { storage } = device.gameDirectoryAccess;
  storage.saveGameWorld(1, 'Avalon');
  const stores = createAppStores({ ...services, platformInfo: ANDROID_10 });
  const projectId = await stores.projectsStore.getState().addProject(createDraft());
  const getState = () => stores.installStore.getState();
  await getState().prepareInstall();
  const install = () => getState().installDirectly(projectId);
  return { ...stores, services, device, storage, projectId, getState, install };
}

let app: Awaited<ReturnType<typeof createHarness>>;

function throwWriteError(): never {
  throw new Error('Input/output error');
}

function failNextWrite() {
  jest.spyOn(app.storage, 'writeFile').mockImplementationOnce(throwWriteError);
}

function getFailureMessage() {
  const { failure } = app.getState();
  return failure && describeFailure(failure);
}

beforeEach(async () => {
  app = await createHarness();
});

describe('without a grant', () => {
  it('opens no picker before the user asks for it', async () => {
    const pickDirectory = jest.spyOn(app.storage, 'pickDirectory');
    await app.getState().prepareInstall();
    await app.install();
    expect([app.getState().grantPrompt, pickDirectory.mock.calls]).toEqual(['never-granted', []]);
  });

  it('installs into a free slot straight after the grant', async () => {
    app.getState().selectSlot(2);
    await app.install();
    await app.getState().requestGrant();
    expect(readSlotFiles(app.storage, 2).size).toBe(4);
  });

  it('does not replace a world that the user has not been shown', async () => {
    const original = readSlotFiles(app.storage, 1);
    await app.install();
    await app.getState().requestGrant();
    expect(readSlotFiles(app.storage, 1)).toEqual(original);
  });

  it('reports a picker that cannot open', async () => {
    jest
      .spyOn(app.device.gameDirectoryAccess, 'pickDirectory')
      .mockRejectedValue(new Error('No activity'));
    await app.getState().requestGrant();
    expect(app.getState().grantPrompt).toBe('picker-failed');
  });
});

describe('with a grant', () => {
  beforeEach(() => app.getState().requestGrant());

  it('starts on the first free slot', async () => {
    await app.getState().prepareInstall();
    expect(app.getState().slot).toBe(2);
  });

  it('leaves the slot alone after a cancellation', async () => {
    const original = readSlotFiles(app.storage, 1);
    const pendingInstall = app.install();
    app.getState().cancelExport();
    await pendingInstall;
    expect([readSlotFiles(app.storage, 1), app.getState().failure]).toEqual([original, undefined]);
  });

  it('keeps the slot and the result when the user taps during the write', async () => {
    const unsubscribe = app.installStore.subscribe(({ isWriting }) => {
      if (isWriting) {
        app.getState().cancelExport();
        app.getState().selectSlot(9);
      }
    });
    await app.install();
    unsubscribe();
    expect(app.getState()).toMatchObject({ slot: 1, slotChange: { kind: 'installed' } });
  });

  it('writes neither the slot nor a zip for an invalid world', async () => {
    const original = readSlotFiles(app.storage, 1);
    await app.editorStore
      .getState()
      .updateProjectDetails(app.projectId, () => ({ kingdoms: [createKingdom('Atlantis')] }));
    await app.install();
    expect([readSlotFiles(app.storage, 1), app.device.downloads]).toEqual([original, []]);
  });

  it('offers the share sheet when both the slot and the zip fail', async () => {
    failNextWrite();
    jest.spyOn(app.services.downloadsWriter, 'saveFile').mockRejectedValue(new Error('Denied'));
    await app.install();
    expect(getFailureMessage()).toMatchObject({
      title: 'Could not write save, nor a zip',
      alternative: 'share-sheet',
    });
  });

  it('puts a half-written slot back when the app starts', async () => {
    const original = readSlotFiles(app.storage, 1);
    const writeFile = jest.spyOn(app.storage, 'writeFile').mockImplementation(throwWriteError);
    await app.install();
    writeFile.mockRestore();
    const { installStore } = createAppStores({ ...app.services, platformInfo: ANDROID_10 });
    await new Promise((resolve) => installStore.subscribe(resolve));
    expect(readSlotFiles(app.storage, 1)).toEqual(original);
  });

  it('saves no zip when a restore fails', async () => {
    await app.install();
    failNextWrite();
    await app.getState().restoreBackup(app.getState().backups[0]);
    expect([getFailureMessage()?.title, app.device.downloads]).toEqual([
      'The backup was not restored',
      [],
    ]);
  });

  it('resumes a restore after a revoked grant is given again', async () => {
    const original = readSlotFiles(app.storage, 1);
    await app.install();
    app.storage.isGrantRevoked = true;
    await app.getState().restoreBackup(app.getState().backups[0]);
    await app.getState().requestGrant();
    expect(readSlotFiles(app.storage, 1)).toEqual(original);
  });
});
