import { escapeIdentifier } from 'pg';
import { withDatabaseClient } from '../../dev/services/database';
import { EDITOR_LOGIN } from './factories/accounts';
import { databaseUrl } from './stack/settings';

const RETAINED_TABLES = ['alembic_version', 'catalog_revision', 'users'];

/** Deletes every record but the editor's account. */
export async function emptyTables(): Promise<void> {
  await withDatabaseClient(databaseUrl, async client => {
    const { rows } = await client.query<{ tablename: string }>(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
      [RETAINED_TABLES],
    );
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    // TRUNCATE would skip the trigger that invalidates the server's cached catalog.
    const deletions = rows.map(
      ({ tablename }, index) => `deletion_${index} AS (DELETE FROM ${escapeIdentifier(tablename)})`,
    );
    await client.query(`WITH ${deletions.join(', ')} DELETE FROM users WHERE email <> $1`, [
      EDITOR_LOGIN.email,
    ]);
  });
}
