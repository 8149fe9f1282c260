export interface SourceDocument {
  /** Known without reading the content. */
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if it made one. Never the user's file. */
  release(): void;
}

/** The user's files: those chosen in the system's picker, and those sent through "Open with". */
export interface DocumentSource {
  /** Resolves with the file's URI, or with `undefined` when the user closes the picker. */
  pickDocument(): Promise<string | undefined>;
  openDocument(uri: string): Promise<SourceDocument>;
  /** Resolves with the URI of the file that the app was started with, if any. */
  getLaunchUri(): Promise<string | undefined>;
  /** Reports each file that is opened while the app runs. Returns the function that stops it. */
  addOpenListener(listener: (uri: string) => void): () => void;
}
