import { browserTest } from './browserFixtures';
import { emptyTables } from './emptyTables';
import { createVisitor, EDITOR_LOGIN, logIn, type Account } from './factories/accounts';
import { clearInbox } from './inbox';

export { expect } from '@playwright/test';

interface Fixtures {
  emptyServer: void;
  editor: Account;
  visitor: Account;
}

export const test = browserTest.extend<Fixtures>({
  emptyServer: [
    async ({}, provide) => {
      await emptyTables();
      clearInbox();
      await provide();
    },
    { auto: true },
  ],
  editor: async ({}, provide) => provide(await logIn(EDITOR_LOGIN)),
  visitor: async ({}, provide) => provide(await createVisitor()),
});
