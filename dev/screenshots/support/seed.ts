import type { EditorListItem, Language } from '@/api/generated/types.gen';
import { createApiClient } from '../../../e2e/support/api';
import { logIn, type Account } from '../../../e2e/support/factories/accounts';
import logins from '../../seed/content/logins.json';

type Role = keyof typeof logins;
type ContentKind = 'venues' | 'events' | 'tours' | 'articles';

// One sign-in for each role keeps a full run within the server's limit on attempts.
const accounts = new Map<Role, Account>();

async function getDemoAccount(role: Role): Promise<Account> {
  const account = accounts.get(role) ?? (await logIn(logins[role]));
  accounts.set(role, account);
  return account;
}

/** Returns the demo account of `role`, with its language set to `language`. */
export async function prepareDemoAccount(role: Role, language: Language): Promise<Account> {
  const account = await getDemoAccount(role);
  const { data: user } = await createApiClient(account).patch('/me', { language });
  return { ...account, user };
}

/** Returns the id of the first seeded record that the editor's search finds for `query`. */
export async function findSeededId(
  kind: ContentKind,
  query = '',
  status: EditorListItem['status'] = 'published',
): Promise<string> {
  const client = createApiClient(await getDemoAccount('editor'));
  const { data } = await client.get<{ items: EditorListItem[] }>(`/editor/${kind}`, {
    params: { q: query || undefined, status, limit: 1 },
  });
  const [record] = data.items;
  if (!record) throw new Error(`The seed has no ${status} ${kind} that match "${query}"`);
  return record.id;
}
