import type { TransferOptions } from '@/adapters/fileStore';
import { getApiError } from './errors';
import { runWithStallTimeout } from './stallTimeout';

function startTransfer(signal?: AbortSignal) {
  let options: TransferOptions;
  const result = runWithStallTimeout(transferOptions => {
    options = transferOptions;
    return new Promise((_resolve, reject) => {
      options.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  }, signal);
  return { ...options, error: result.catch(error => error) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fails as a timeout after 15 s without progress', async () => {
  const { error } = startTransfer();

  jest.advanceTimersByTime(15_000);

  expect(getApiError(await error).code).toBe('timeout');
});

it('lets a slow transfer continue while it makes progress', () => {
  const { onProgress, signal } = startTransfer();

  jest.advanceTimersByTime(14_000);
  onProgress();
  jest.advanceTimersByTime(14_000);

  expect(signal.aborted).toBe(false);
});

it('does not report a cancellation as a timeout', async () => {
  const controller = new AbortController();
  const { error } = startTransfer(controller.signal);

  controller.abort();

  expect(await error).toEqual(new Error('aborted'));
});
