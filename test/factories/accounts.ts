import type { Session, User } from '@/api/generated/types.gen';

/** Returns the session of an English-speaking visitor who has a password. */
export function createSession(overrides: Partial<User> = {}): Session {
  return {
    token: 'session-token',
    user: {
      id: '3f6d1c52-8a47-4e0b-9d21-5b7c9e0a4f18',
      email: 'aigerim@example.org',
      displayName: 'Aigerim',
      role: 'visitor',
      language: 'en',
      createdAt: '2027-01-10T06:00:00Z',
      hasPassword: true,
      isSuspended: false,
      ...overrides,
    },
  };
}
