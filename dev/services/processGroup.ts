import type { Writable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface ProcessGroup {
  /** Resolves when every process has ended, with whether all ended without an error. */
  completion: Promise<boolean>;
  /** Resolves with true once all `urls` answer 200, or with false if the processes end first. */
  waitForUrls: (urls: string[]) => Promise<boolean>;
  isRunning: () => boolean;
  stop: () => Promise<void>;
}

async function isUrlAvailable(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  await response?.body?.cancel();
  return response?.ok ?? false;
}

/** Starts `commands` together. When one of them ends, or on Ctrl-C, all of them are stopped. */
export function startProcessGroup(
  commands: ConcurrentlyCommandInput[],
  outputStream: Writable,
): ProcessGroup {
  const group = concurrently(commands, {
    outputStream,
    prefix: 'name',
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  let isRunning = true;
  const completion = group.result
    .then(
      () => true,
      () => false,
    )
    .finally(() => {
      isRunning = false;
    });

  return {
    completion,
    isRunning: () => isRunning,
    async waitForUrls(urls) {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      for (const url of urls) {
        while (isRunning && !(await isUrlAvailable(url))) {
          if (Date.now() > deadline) {
            throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
          }
          await delay(POLL_INTERVAL_MS);
        }
      }
      return isRunning;
    },
    async stop() {
      group.commands.forEach(command => command.kill('SIGTERM'));
      await completion;
    },
  };
}
