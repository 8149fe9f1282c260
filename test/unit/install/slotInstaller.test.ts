import { BackupFailedError } from '../../../src/services/install/installErrors';
import { ANDROID_SAVE_DIRECTORY } from '../../../src/world/saveFormat/installSteps';
import {
  createContent,
  createInstallerHarness,
  SLOT,
  type InstallerHarness,
} from './installerHarness';

const GAIA = createContent('Gaia');
const GAME_DIRECTORY = 'Android/data/com.mkarpenko.worldbox';
let phone: InstallerHarness;

beforeEach(async () => {
  phone = await createInstallerHarness();
});

describe('the grant', () => {
  it.each(['', '/files', '/files/saves'])(
    'leads to the slots from the game’s directory%s',
    async (subpath) => {
      phone.storage.saveGameWorld(1, 'Avalon');
      phone.storage.pickedPath = GAME_DIRECTORY + subpath;
      expect(await phone.startApp().requestGrant()).toBe('granted');
      await phone.startApp().installFiles(SLOT, GAIA);
      expect(phone.readSlot()).toEqual(GAIA);
    },
  );

  it.each([
    'Download',
    'Android/data',
    `${GAME_DIRECTORY}2`,
    `${GAME_DIRECTORY}/cache`,
    `${GAME_DIRECTORY}/files/saves/save1`,
    `Backup/${GAME_DIRECTORY}`,
  ])('is refused for %s', async (path) => {
    phone.device.storedValues.clear();
    phone.storage.pickedPath = path;
    expect(await phone.startApp().requestGrant()).toBe('wrong-directory');
    await expect(phone.startApp().listTakenSlots()).rejects.toMatchObject({
      reason: 'never-granted',
    });
  });

  it('is required again once it is revoked', async () => {
    phone.storage.isGrantRevoked = true;
    await expect(phone.startApp().installFiles(SLOT, GAIA)).rejects.toMatchObject({
      reason: 'revoked',
    });
  });
});

describe('the list of taken slots', () => {
  it('is empty, and creates nothing, before the game’s first save', async () => {
    expect(await phone.startApp().listTakenSlots()).toEqual([]);
    expect([...phone.storage.directories]).toEqual([GAME_DIRECTORY]);
  });

  it('names the worlds and ignores empty and unrelated directories', async () => {
    phone.storage.saveGameWorld(30, 'Île "d’Été" \\ 🌍');
    phone.storage.saveGameWorld(31, 'Out of range');
    phone.storage.directories.add(`${ANDROID_SAVE_DIRECTORY}/save4`);
    expect(await phone.startApp().listTakenSlots()).toEqual([
      { slot: 30, worldName: 'Île "d’Été" \\ 🌍' },
    ]);
  });

  it.each([[[]], [[1, 2, 3]]])(
    'counts the damaged save %j as a world without a name',
    async (bytes) => {
      phone.storage.addFile(`${ANDROID_SAVE_DIRECTORY}/save2/map.wbox`, Uint8Array.from(bytes));
      expect(await phone.startApp().listTakenSlots()).toEqual([{ slot: 2, worldName: undefined }]);
    },
  );
});

describe('replacing a world', () => {
  beforeEach(() => phone.storage.saveGameWorld(SLOT, 'Avalon, a world with a longer save'));

  it('leaves exactly the new files, without the old history', async () => {
    await phone.startApp().installFiles(SLOT, GAIA);
    expect(phone.readSlot()).toEqual(GAIA);
  });

  it('leaves other slots and subdirectories alone', async () => {
    phone.storage.saveGameWorld(30, 'Neighbour');
    phone.storage.addFile(`${ANDROID_SAVE_DIRECTORY}/save3/old/map.wbox`, Uint8Array.of(7));
    const otherSlot = phone.readSlot(30);
    await phone.startApp().installFiles(SLOT, GAIA);
    expect([phone.readSlot(30), phone.readSlot().get('old/map.wbox')]).toEqual([
      otherSlot,
      Uint8Array.of(7),
    ]);
  });

  it('stops when the backup does not fit', async () => {
    const original = phone.readSlot();
    phone.device.isStorageFull = true;
    await expect(phone.startApp().installFiles(SLOT, GAIA)).rejects.toBeInstanceOf(
      BackupFailedError,
    );
    expect(phone.readSlot()).toEqual(original);
  });

  it('can be undone byte for byte after more installs and a restart', async () => {
    phone.storage.addFile(`${ANDROID_SAVE_DIRECTORY}/save3/notes`, Uint8Array.of(0, 255));
    const original = phone.readSlot();
    await phone.startApp().installFiles(SLOT, GAIA);
    await phone.startApp().installFiles(SLOT, createContent('Terra'));
    const [, oldestBackup] = await phone.startApp().listBackups();
    await phone.startApp().restoreBackup(oldestBackup);
    expect(phone.readSlot()).toEqual(original);
  });

  it('backs up a world again when one byte of a large file has changed', async () => {
    for (const lastByte of [1, 2]) {
      phone.storage.files.clear();
      const history = new Uint8Array(600_000).fill(lastByte, -1);
      phone.storage.addFile(`${ANDROID_SAVE_DIRECTORY}/save3/map_stats.s3db`, history);
      await phone.startApp().installFiles(SLOT, GAIA);
    }
    expect(await phone.startApp().listBackups()).toHaveLength(2);
  });

  it('keeps one backup of a world that is replaced twice', async () => {
    const app = phone.startApp();
    await app.installFiles(SLOT, GAIA);
    await app.restoreBackup((await app.listBackups())[0]);
    await app.installFiles(SLOT, GAIA);
    expect((await app.listBackups()).map(({ worldName }) => worldName)).toEqual([
      'Gaia',
      'Avalon, a world with a longer save',
    ]);
  });

  it('refuses to restore a truncated backup', async () => {
    await phone.startApp().installFiles(SLOT, GAIA);
    phone.device.files.forEach((bytes, path, files) => files.set(path, bytes.slice(0, -1)));
    const [backup] = await phone.startApp().listBackups();
    await expect(phone.startApp().restoreBackup(backup)).rejects.toThrow('expected');
    expect(phone.readSlot()).toEqual(GAIA);
  });
});

describe('after an unfinished write', () => {
  beforeEach(async () => {
    phone.storage.saveGameWorld(SLOT, 'Avalon');
    const writeFile = jest.spyOn(phone.storage, 'writeFile').mockImplementation(() => {
      throw new Error('Read-only file system');
    });
    await phone
      .startApp()
      .installFiles(SLOT, GAIA)
      .catch(() => undefined);
    writeFile.mockRestore();
  });

  it('reports the recovery once', async () => {
    expect(await phone.startApp().recoverInterruptedWrites()).toEqual([
      { slot: SLOT, isSlotIntact: true },
    ]);
    expect(await phone.startApp().recoverInterruptedWrites()).toEqual([]);
  });

  it('keeps a world that the game has saved there since', async () => {
    phone.storage.saveGameWorld(SLOT, 'Newer');
    const newerWorld = phone.readSlot();
    await phone.startApp().recoverInterruptedWrites();
    expect(phone.readSlot()).toEqual(newerWorld);
  });

  it('stops trying once the user has deleted the backup', async () => {
    const app = phone.startApp();
    await app.deleteBackup((await app.listBackups())[0].id);
    await app.recoverInterruptedWrites();
    expect(await app.recoverInterruptedWrites()).toEqual([]);
  });
});
