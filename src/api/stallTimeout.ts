import { AxiosError, CanceledError } from 'axios';
import type { TransferOptions } from '@/adapters/fileStore';
import { REQUEST_TIMEOUT_MS } from './config';

/** Runs `transfer` and aborts it once `timeoutMs` pass without a call of its `onProgress`. */
export async function runWithStallTimeout<Result>(
  transfer: (options: TransferOptions) => Promise<Result>,
  signal?: AbortSignal,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (signal?.aborted) throw new CanceledError();
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortTransfer(): void {
    controller.abort();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  }

  signal?.addEventListener('abort', abortTransfer);
  restartTimer();
  try {
    return await transfer({ signal: controller.signal, onProgress: restartTimer });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    if (!hasStalled) throw error;
    throw new AxiosError(`The transfer made no progress for ${timeoutMs} ms`, AxiosError.ETIMEDOUT);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
