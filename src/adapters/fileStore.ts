export interface StoredFile {
  uri: string;
  byteCount: number;
}

/** A file outside the store, such as the result of a picker. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: () => void;
}

/**
 * Durable files, addressed by a relative `path` such as `offline/a.jpg`. Persist the path and
 * never the URI, because an iOS app's absolute path changes with an update. A write creates the
 * parent directories and is atomic: a file is either complete or absent.
 */
export interface FileStore {
  getFile: (path: string) => Promise<StoredFile | null>;
  readText: (path: string) => Promise<string | null>;
  /** Returns the names of the files and directories directly in `directory`. */
  listNames: (directory: string) => Promise<string[]>;
  writeText: (path: string, text: string) => Promise<StoredFile>;
  copyFile: (path: string, sourceUri: string) => Promise<StoredFile>;
  downloadFile: (path: string, url: string, options: TransferOptions) => Promise<StoredFile>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
  createUploadPart: (file: LocalFile) => Promise<UploadPart>;
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}

declare global {
  // React Native accepts a `{ uri, name, type }` part, which the DOM typings do not declare.
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}
