import { randomUUID } from 'node:crypto';
import type { Language, Session } from '@/api/generated/types.gen';
import { runPythonModule } from '../../../dev/services/server';
import { postRecord } from '../api';
import { serverEnvironment } from '../stack/settings';

export interface Login {
  email: string;
  password: string;
}

export type Account = Session & Login;

/** The editor who creates the tests' content. This account outlives each test. */
export const EDITOR_LOGIN: Login = { email: 'editor@example.org', password: 'editor-password' };

export function createEditorAccount({ email, password }: Login): void {
  runPythonModule(
    ['muras', 'create-editor', '--email', email, '--display-name', 'Aigul', '--password-stdin'],
    serverEnvironment,
    password,
  );
}

export async function logIn({ email, password }: Login): Promise<Account> {
  return { ...(await postRecord<Session>('/auth/login', { email, password })), email, password };
}

export async function createVisitor(
  overrides: Partial<Login & { displayName: string; language: Language }> = {},
): Promise<Account> {
  const fields = {
    email: `visitor-${randomUUID()}@example.org`,
    password: 'visitor-password',
    displayName: 'Nurlan',
    language: 'en',
    ...overrides,
  };
  const session = await postRecord<Session>('/auth/signup', fields);
  return { ...session, email: fields.email, password: fields.password };
}
