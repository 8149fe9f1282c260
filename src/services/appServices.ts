import type { ComponentType, ReactNode } from 'react';
import type { ApiClient } from '../api/apiClient';
import type { PngEncoder } from '../world/rgbaImage';
import type { AdProvider } from './adProvider';
import type { DocumentSource } from './documentSource';
import type { GameDirectoryAccess } from './gameDirectoryAccess';
import type { ImageSource } from './imageSource';

/** The app's private files. Paths are relative and use `/`. */
export interface FileStorage {
  /** Returns the names of a directory's entries, or an empty list when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns the first `byteCount` bytes, or the whole file when it is shorter. */
  readFileStart(path: string, byteCount: number): Promise<Uint8Array>;
  /** Creates missing directories. Rejects with `StorageFullError` when the bytes do not fit. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the destination. This is not atomic: the destination may be deleted first. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Returns a URI that an image component can load. */
  getFileUri(path: string): Promise<string>;
}

/** Small values that survive a restart: the part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ExportedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface DownloadsWriter {
  /** Returns the name in Downloads, which differs from `file.name` when that one was in use. */
  saveFile(file: ExportedFile): Promise<string>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. Neither platform reports whether the file was sent. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Resolves when the sheet opens on Android, and when it closes on iOS. */
  shareText(text: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports each change, and returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type PlatformInfo =
  { readonly os: 'android'; readonly apiLevel: number } | { readonly os: 'ios' };

export interface Clock {
  getCurrentTime(): Date;
}

export interface DialogContainerProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Everything that differs off the phone. The entry point passes the implementations to `App`. */
export interface AppServices {
  readonly fileStorage: FileStorage;
  readonly keyValueStorage: KeyValueStorage;
  readonly imageSource: ImageSource;
  readonly documentSource: DocumentSource;
  readonly gameDirectoryAccess: GameDirectoryAccess;
  readonly downloadsWriter: DownloadsWriter;
  readonly shareSheet: ShareSheet;
  readonly platformInfo: PlatformInfo;
  readonly clock: Clock;
  readonly generateId: () => string;
  readonly encodePng: PngEncoder;
  /** The modal frame around a dialog's content. */
  readonly DialogContainer: ComponentType<DialogContainerProps>;
  /** It alone holds the platform's `SecureStorage`. */
  readonly apiClient: ApiClient;
  readonly networkStatus: NetworkStatus;
  /** Wraps a file so that the platform's `FormData` and `fetch` can send it. */
  readonly createFormPart: (file: ExportedFile) => Blob;
  readonly adProvider: AdProvider;
}
