export interface DirectoryEntry {
  readonly name: string;
  readonly uri: string;
  readonly isDirectory: boolean;
}

/** Documents below a directory that the user granted through Android's Storage Access Framework. */
export interface GameDirectoryAccess {
  /** Opens the system picker. Returns the granted tree URI, or undefined when it was dismissed. */
  pickDirectory(initialUri: string): Promise<string | undefined>;
  /**
   * Rejects when the directory is missing or its grant was revoked. Android reports any other
   * failure as an empty or incomplete list.
   */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /** The entry gets a numbered name when `name` is in use. */
  createDirectory(parentUri: string, name: string): Promise<DirectoryEntry>;
  /** Creates an empty file, which gets a numbered name when `name` is in use. */
  createFile(parentUri: string, name: string): Promise<DirectoryEntry>;
  /** Does not truncate the file. */
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  readFile(uri: string): Promise<Uint8Array>;
  deleteEntry(entry: DirectoryEntry): Promise<void>;
}
