import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  DownloadError,
  faultOfStatus,
  type ContentSource,
  type FileStore,
  type ReceivedFile,
  type StoredFile,
} from './types';

const keptFile = (key: string): File => new File(Paths.document, 'files', key);

let incoming: Directory | undefined;
let lastId = 0;

/** The first download of a run clears what a killed run left half written. */
function temporaryFile(): File {
  if (!incoming) {
    incoming = new Directory(Paths.cache, 'incoming');
    if (incoming.exists) incoming.delete();
  }
  incoming.create({ idempotent: true });
  return new File(incoming, String(++lastId));
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** The native module tells causes apart only in its messages, which iOS translates; so space is also asked. */
function explain(error: unknown): DownloadError {
  const message = String(error);
  const status = /response has status:? (\d+)/.exec(message)?.[1];
  if (status) return new DownloadError(faultOfStatus(Number(status)));
  const full = /ENOSPC|No space left/i.test(message) || Paths.availableDiskSpace < 5_000_000;
  return new DownloadError(full ? 'storageFull' : 'network');
}

function received(file: File): ReceivedFile {
  return {
    size: file.size,
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    async keep(key) {
      const target = keptFile(key);
      try {
        target.parentDirectory.create({ intermediates: true, idempotent: true });
        // `move` repoints the object that it is called on, and `discard` must not follow it.
        await new File(file.uri).move(target, { overwrite: true });
      } catch (error) {
        throw explain(error);
      }
    },
    discard: () => deleteIfPresent(file),
  };
}

export const contentSource: ContentSource = {
  async receive(url, { signal, onProgress }) {
    const file = temporaryFile();
    try {
      await File.downloadFileAsync(url, file, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return received(file);
    } catch (error) {
      const cause = explain(error);
      // Android leaves the partial file behind.
      deleteIfPresent(file);
      throw cause;
    }
  },
};

function listFolder(folder: string): StoredFile[] {
  const directory = new Directory(Paths.document, 'files', folder);
  return (directory.exists ? directory.list() : []).flatMap((entry) => {
    const key = `${folder}/${entry.name}`;
    return entry instanceof File
      ? { key, size: entry.size, savedAt: entry.lastModified ?? 0 }
      : listFolder(key);
  });
}

export const fileStore: FileStore = {
  has: async (key) => keptFile(key).exists,
  async open(key) {
    const file = keptFile(key);
    return file.exists ? { uri: file.uri, release: () => undefined } : null;
  },
  async read(key) {
    const file = keptFile(key);
    return file.exists ? file.bytes() : null;
  },
  list: async (folder) => listFolder(folder),
  remove: async (key) => deleteIfPresent(keptFile(key)),
};
