import type { AxiosAdapter, AxiosRequestConfig } from 'axios';
import { getAdapter } from 'axios';
import type { FileStore, LocalFile } from '@/adapters/fileStore';
import { axiosInstance } from './client';
import { API_URL } from './config';
import { runWithStallTimeout } from './stallTimeout';

interface TransferRequest {
  /** The API path, such as `/media`. */
  path: string;
  query?: Record<string, string | boolean>;
  signal?: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Raise it for a request that the server works on for long before it responds. */
  stallTimeoutMs?: number;
}

/** The timeout is in the adapter so that it does not run while a 401 waits for sign-in. */
function createTransferConfig(request: TransferRequest): AxiosRequestConfig {
  const send = getAdapter(axiosInstance.defaults.adapter);
  const adapter: AxiosAdapter = config =>
    runWithStallTimeout(
      ({ signal, onProgress }) =>
        send({
          ...config,
          signal,
          onDownloadProgress: onProgress,
          onUploadProgress: ({ progress = 0 }) => {
            onProgress();
            request.onProgress?.(progress);
          },
        }),
      request.signal,
      request.stallTimeoutMs,
    );
  return { url: `${API_URL}${request.path}`, params: request.query, timeout: 0, adapter };
}

/** Posts `file` as multipart. The generated client would send a phone's file part as JSON text. */
export async function uploadFile<Response>(
  fileStore: FileStore,
  request: TransferRequest & { file: LocalFile; fields?: Record<string, string> },
): Promise<Response> {
  const form = new FormData();
  Object.entries(request.fields ?? {}).forEach(([name, value]) => form.append(name, value));
  form.append('file', await fileStore.createUploadPart(request.file));
  const response = await axiosInstance.request<Response>({
    ...createTransferConfig(request),
    method: 'post',
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return response.data;
}

/** Downloads a file from the API and opens the share sheet with it. */
export async function shareRemoteFile(
  fileStore: FileStore,
  request: TransferRequest & { name: string; mimeType: string },
): Promise<void> {
  const response = await axiosInstance.request<ArrayBuffer>({
    ...createTransferConfig(request),
    responseType: 'arraybuffer',
  });
  const { name, mimeType } = request;
  await fileStore.shareFile({ name, mimeType, bytes: new Uint8Array(response.data) });
}
