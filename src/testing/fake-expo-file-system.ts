// Follows FileSystemFile.kt, FileSystemDirectory.kt and FileSystemDownload.kt, on a temporary folder.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const device = (globalThis.fakeDevice ??= {
  // The space makes every URI carry an escape, as iOS's folders do.
  root: fs.mkdtempSync(path.join(os.tmpdir(), 'fake phone ')),
  freeBytes: 1e10,
  /** What the network answers: `{ status, body, cutAt, message }`. */
  answer: (_url) => ({ status: 404 }),
});

export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(first, ...rest) {
    this.path = path.join(typeof first === 'string' ? fileURLToPath(first) : first.path, ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create file or directory: it already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

function refuseExisting(target, overwrite) {
  if (target.exists && !overwrite) throw new Error('Destination already exists');
}

export class File extends Entry {
  static async downloadFileAsync(url, target, { signal, onProgress } = {}) {
    const { status = 200, body, cutAt, message = 'unexpected end of stream' } = await device.answer(url);
    if (signal?.aborted) throw Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
    if (status >= 300) throw new Error(`Unable to download a file: response has status: ${status}`);
    refuseExisting(target, false);
    fs.writeFileSync(target.path, body.subarray(0, cutAt));
    onProgress?.({ bytesWritten: cutAt ?? body.length, totalBytes: body.length });
    if (cutAt !== undefined) throw new Error(message);
    return target;
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null;
  }
  writeSync(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(target, { overwrite } = {}) {
    refuseExisting(target, overwrite);
    fs.copyFileSync(this.path, target.path);
  }
  async move(target, { overwrite } = {}) {
    refuseExisting(target, overwrite);
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    return {
      offset: 0,
      async readBytes(length) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
}

function folder(name) {
  const directory = new Directory(pathToFileURL(device.root).href, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const Paths = {
  get document() {
    return folder('document');
  },
  get cache() {
    return folder('cache');
  },
  get availableDiskSpace() {
    return device.freeBytes;
  },
};
