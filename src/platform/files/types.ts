export type DownloadFault = 'network' | 'missing' | 'damaged' | 'storageFull' | 'cancelled';

export class DownloadError extends Error {
  constructor(readonly fault: DownloadFault) {
    super(`Download failed: ${fault}`);
  }
}

export function faultOf(error: unknown): DownloadFault {
  return error instanceof DownloadError ? error.fault : 'network';
}

export function faultOfStatus(status: number): DownloadFault {
  return status === 404 || status === 410 ? 'missing' : 'network';
}

export interface Transfer {
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** A download that arrived but is not in the cache yet. Its receiver must keep or discard it. */
export interface ReceivedFile {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
  /** Moves it into the store in one step. */
  keep(key: string): Promise<void>;
  discard(): void;
}

/** Where remote files come from. It rejects with a DownloadError and leaves nothing behind. */
export interface ContentSource {
  receive(url: string, transfer: Required<Transfer>): Promise<ReceivedFile>;
}

/** An address that an image or a player can load. Release it after use: on the web it holds memory. */
export interface LocalFile {
  uri: string;
  release(): void;
}

export interface StoredFile {
  key: string;
  size: number;
  savedAt: number;
}

/** Kept files. A key is a relative path, such as "pages/001.png". */
export interface FileStore {
  has(key: string): Promise<boolean>;
  open(key: string): Promise<LocalFile | null>;
  read(key: string): Promise<Uint8Array | null>;
  /** Every file under a folder, at any depth. */
  list(folder: string): Promise<StoredFile[]>;
  remove(key: string): Promise<void>;
}
