import fs from 'node:fs';
import { expect } from '@playwright/test';
import type { InboxMessage } from '../../dev/services/inbox';
import { inboxPath } from './stack/settings';

function findLatestCode(email: string): string {
  const lines = fs.readFileSync(inboxPath, 'utf8').split('\n').filter(Boolean);
  const messages = lines.map((line): InboxMessage => JSON.parse(line));
  return messages.findLast(message => message.recipient === email)?.code ?? '';
}

/** Waits for a message to `email` and returns the code in the latest one. */
export async function readCode(email: string): Promise<string> {
  await expect.poll(() => findLatestCode(email), `a code sent to ${email}`).not.toBe('');
  return findLatestCode(email);
}

export function clearInbox(): void {
  fs.writeFileSync(inboxPath, '');
}
