import type { FileStore, SharedFile, StoredFile } from '@/adapters/fileStore';

const DEFAULT_BYTE_COUNT = 1000;

export type MemoryFileStore = FileStore & {
  /** By path. A downloaded or copied file has its source URL as `text`. */
  files: Map<string, { text: string; byteCount: number }>;
  downloadedUrls: string[];
  sharedFiles: SharedFile[];
  /** Returns the size of the file at `url`. Replace it to set sizes or to make a download fail. */
  serveFile: (url: string) => number | Promise<number>;
};

export function createMemoryFileStore(): MemoryFileStore {
  const files: MemoryFileStore['files'] = new Map();

  function writeFile(path: string, text: string, byteCount: number): StoredFile {
    files.set(path, { text, byteCount });
    return { uri: `file:///${path}`, byteCount };
  }

  function listPaths(directory: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  const fileStore: MemoryFileStore = {
    files,
    downloadedUrls: [],
    sharedFiles: [],
    serveFile: () => DEFAULT_BYTE_COUNT,
    async getFile(path) {
      const file = files.get(path);
      return file ? { uri: `file:///${path}`, byteCount: file.byteCount } : null;
    },
    readText: async path => files.get(path)?.text ?? null,
    async listNames(directory) {
      const depth = directory.split('/').length;
      const names = listPaths(directory).flatMap(path => path.split('/').slice(depth, depth + 1));
      return [...new Set(names)];
    },
    writeText: async (path, text) => writeFile(path, text, Buffer.byteLength(text)),
    copyFile: async (path, sourceUri) => writeFile(path, sourceUri, DEFAULT_BYTE_COUNT),
    async downloadFile(path, url, { signal }) {
      const byteCount = await new Promise<number>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`Download of ${url} aborted`)));
        Promise.resolve(fileStore.serveFile(url)).then(resolve, reject);
      });
      fileStore.downloadedUrls.push(url);
      return writeFile(path, url, byteCount);
    },
    deleteFile: async path => void files.delete(path),
    deleteDirectory: async directory => listPaths(directory).forEach(path => files.delete(path)),
    createUploadPart: async ({ uri, name, mimeType }) => new File([uri], name, { type: mimeType }),
    shareFile: async file => void fileStore.sharedFiles.push(file),
  };
  return fileStore;
}
