import { formatSlotDirectoryName, SLOTS } from '../../world/saveFormat/slots';
import type { KeyValueStorage } from '../appServices';
import type { DirectoryEntry, GameDirectoryAccess } from '../gameDirectoryAccess';
import { findSavesSubpath, GAME_DOCUMENT_URI } from './gameDirectoryUri';
import { GrantRequiredError } from './installErrors';
import { areBytesEqual, findWorldName, SAVE_FILE_NAME, type SlotContent } from './slotContent';

const GRANT_KEY = 'gameDirectoryUri';

export type GrantResult = 'granted' | 'cancelled' | 'wrong-directory';

export interface TakenSlot {
  readonly slot: number;
  readonly worldName?: string;
}

interface ListedDirectory {
  readonly uri: string;
  readonly entries: DirectoryEntry[];
}

/** Android's shared storage ignores letter case. */
function findEntry(entries: DirectoryEntry[], name: string): DirectoryEntry | undefined {
  return entries.find((entry) => entry.name.toLowerCase() === name);
}

/** The game's slot directories, through the remembered grant. Their subdirectories are ignored. */
export class GameSaves {
  constructor(
    private readonly access: GameDirectoryAccess,
    private readonly keyValueStorage: KeyValueStorage,
  ) {}

  async requestGrant(): Promise<GrantResult> {
    const treeUri = await this.access.pickDirectory(GAME_DOCUMENT_URI);
    if (treeUri === undefined) {
      return 'cancelled';
    }
    if (!findSavesSubpath(treeUri)) {
      return 'wrong-directory';
    }
    await this.keyValueStorage.setItem(GRANT_KEY, treeUri);
    return 'granted';
  }

  async listTakenSlots(): Promise<TakenSlot[]> {
    const saves = await this.findDirectory([]);
    const takenSlots: TakenSlot[] = [];
    for (const slot of SLOTS) {
      const directory = findEntry(saves?.entries ?? [], formatSlotDirectoryName(slot));
      const entries = directory?.isDirectory ? await this.access.listDirectory(directory.uri) : [];
      if (entries.length > 0) {
        takenSlots.push({ slot, worldName: await this.readWorldName(entries) });
      }
    }
    return takenSlots;
  }

  async readSlot(slot: number): Promise<SlotContent> {
    const directory = await this.findDirectory([formatSlotDirectoryName(slot)]);
    const content = new Map<string, Uint8Array>();
    for (const { name, uri, isDirectory } of directory?.entries ?? []) {
      if (!isDirectory) {
        content.set(name, await this.access.readFile(uri));
      }
    }
    return content;
  }

  /** Deletes the files that `deletedNames` lists and no other, then creates `createdFiles`. */
  async changeSlot(slot: number, deletedNames: string[], createdFiles: SlotContent): Promise<void> {
    const directory = await this.ensureDirectory([formatSlotDirectoryName(slot)]);
    for (const entry of directory.entries) {
      if (deletedNames.includes(entry.name)) {
        await this.access.deleteEntry(entry);
      }
    }
    for (const [name, bytes] of createdFiles) {
      const file = await this.checkName(await this.access.createFile(directory.uri, name), name);
      await this.access.writeFile(file.uri, bytes);
      if (!(await areBytesEqual(bytes, await this.access.readFile(file.uri)))) {
        await this.access.deleteEntry(file);
        throw new Error(`"${file.uri}" differs from the ${bytes.length} bytes written to it`);
      }
    }
  }

  /** A save that cannot be read still takes its slot. */
  private async readWorldName(entries: DirectoryEntry[]): Promise<string | undefined> {
    const saveFile = findEntry(entries, SAVE_FILE_NAME);
    return saveFile && this.access.readFile(saveFile.uri).then(findWorldName, () => undefined);
  }

  private async openGrant(): Promise<{ root: ListedDirectory; savesSubpath: string[] }> {
    const uri = (await this.keyValueStorage.getItem(GRANT_KEY)) ?? '';
    const savesSubpath = findSavesSubpath(uri);
    if (!savesSubpath) {
      throw new GrantRequiredError('never-granted');
    }
    try {
      return { root: await this.listDirectory(uri), savesSubpath };
    } catch (error) {
      throw new GrantRequiredError('revoked', { cause: error });
    }
  }

  /** `names` is a path below `saves`. */
  private async findDirectory(names: string[]): Promise<ListedDirectory | undefined> {
    const { root, savesSubpath } = await this.openGrant();
    let directory = root;
    for (const name of [...savesSubpath, ...names]) {
      const entry = findEntry(directory.entries, name);
      if (!entry?.isDirectory) {
        return undefined;
      }
      directory = await this.listDirectory(entry.uri);
    }
    return directory;
  }

  /** Creates what is missing: the game has no `saves` directory before its first save. */
  private async ensureDirectory(names: string[]): Promise<ListedDirectory> {
    const { root, savesSubpath } = await this.openGrant();
    let directory = root;
    for (const name of [...savesSubpath, ...names]) {
      const entry =
        findEntry(directory.entries, name) ??
        (await this.checkName(await this.access.createDirectory(directory.uri, name), name));
      directory = await this.listDirectory(entry.uri);
    }
    return directory;
  }

  private async listDirectory(uri: string): Promise<ListedDirectory> {
    return { uri, entries: await this.access.listDirectory(uri) };
  }

  /** A numbered name means that a listing omitted an entry, which must then stay as it is. */
  private async checkName(newEntry: DirectoryEntry, expectedName: string): Promise<DirectoryEntry> {
    if (newEntry.name !== expectedName) {
      await this.access.deleteEntry(newEntry);
      throw new Error(`"${expectedName}" was created as "${newEntry.name}"`);
    }
    return newEntry;
  }
}
