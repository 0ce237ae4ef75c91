/** The file store of the preview: blobs in IndexedDB, keyed by path. */
import axios from 'axios';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore, StoredFile, TransferOptions } from '@/adapters/fileStore';

const database = createStore('muras-preview', 'files');
const objectUrls = new Map<string, string>();

function describeFile(path: string, blob: Blob): StoredFile {
  const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, uri);
  return { uri, byteCount: blob.size };
}

async function writeBlob(path: string, blob: Blob): Promise<StoredFile> {
  await set(path, blob, database);
  objectUrls.delete(path);
  return describeFile(path, blob);
}

async function fetchBlob(url: string, options?: TransferOptions): Promise<Blob> {
  const response = await axios.get<Blob>(url, {
    responseType: 'blob',
    signal: options?.signal,
    onDownloadProgress: options?.onProgress,
  });
  return response.data;
}

async function listPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>(database);
  return paths.filter(path => path.startsWith(`${directory}/`));
}

async function deleteFile(path: string): Promise<void> {
  await del(path, database);
  objectUrls.delete(path);
}

export const previewFileStore: FileStore = {
  async getFile(path) {
    const blob = await get<Blob>(path, database);
    return blob ? describeFile(path, blob) : null;
  },
  async readText(path) {
    const blob = await get<Blob>(path, database);
    return blob ? blob.text() : null;
  },
  async listNames(directory) {
    const paths = await listPaths(directory);
    return [...new Set(paths.flatMap(path => path.slice(directory.length + 1).split('/', 1)))];
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  copyFile: async (path, sourceUri) => writeBlob(path, await fetchBlob(sourceUri)),
  downloadFile: async (path, url, options) => writeBlob(path, await fetchBlob(url, options)),
  deleteFile,
  async deleteDirectory(directory) {
    await Promise.all((await listPaths(directory)).map(deleteFile));
  },
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await fetchBlob(uri)], name, { type: mimeType }),
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
