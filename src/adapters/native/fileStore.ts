import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore, StoredFile } from '../fileStore';

function locateFile(path: string): File {
  return new File(Paths.document, path);
}

function describeFile(file: File): StoredFile {
  return { uri: file.uri, byteCount: file.size };
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes into the cache directory, where the system deletes what an ended process left. */
async function writeAtomically(path: string, write: (file: File) => unknown): Promise<StoredFile> {
  const temporaryName = `${randomUUID()}.part`;
  const temporaryFile = new File(Paths.cache, temporaryName);
  const destination = locateFile(path);
  try {
    await write(temporaryFile);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
    return describeFile(destination);
  } finally {
    // `move` points `temporaryFile` at the destination, so the name is resolved again.
    deleteIfExists(new File(Paths.cache, temporaryName));
  }
}

export const nativeFileStore: FileStore = {
  async getFile(path) {
    const file = locateFile(path);
    return file.exists ? describeFile(file) : null;
  },
  async readText(path) {
    const file = locateFile(path);
    return file.exists ? file.text() : null;
  },
  async listNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  writeText: (path, text) => writeAtomically(path, file => file.write(text)),
  copyFile: (path, sourceUri) => writeAtomically(path, file => new File(sourceUri).copy(file)),
  downloadFile: (path, url, options) =>
    writeAtomically(path, file => File.downloadFileAsync(url, file, options)),
  deleteFile: async path => deleteIfExists(locateFile(path)),
  deleteDirectory: async path => deleteIfExists(new Directory(Paths.document, path)),
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
