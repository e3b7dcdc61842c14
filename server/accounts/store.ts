import { randomUUID } from 'node:crypto';

import type { Account, Profile } from '@domain/accounts/schema';
import { type ListQuery, MANAGER_PAGE_SIZE } from '@domain/common/input';
import type { Page } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';
import type { MemberRole } from '@domain/members/schema';

import { COMMUNITY_COLUMNS } from '../communities/store';
import type { Database } from '../database/database';
import { selectPage } from '../database/pagination';
import { createNotFoundError } from '../http/api-error';

interface Credentials {
  accountId: string;
  passwordHash: string;
}

export function getAccount(database: Database, accountId: string): Account {
  const row = database.selectRow<{ id: string; email: string; isOperator: number }>(
    'SELECT id, email, is_operator AS isOperator FROM accounts WHERE id = @accountId',
    { accountId }
  );
  if (!row) throw createNotFoundError();
  return { ...row, isOperator: row.isOperator === 1 };
}

export function findCredentials(database: Database, email: string): Credentials | undefined {
  return database.selectRow(
    'SELECT id AS accountId, password_hash AS passwordHash FROM accounts WHERE email = @email',
    {
      email,
    }
  );
}

/** Returns the new account's ID. */
export function insertAccount(database: Database, email: string, passwordHash: string): string {
  const id = randomUUID();
  database.execute('INSERT INTO accounts (id, email, password_hash) VALUES (@id, @email, @passwordHash)', {
    id,
    email,
    passwordHash,
  });
  return id;
}

export function grantOperatorRole(database: Database, accountId: string): void {
  database.execute('UPDATE accounts SET is_operator = 1 WHERE id = @accountId', { accountId });
}

export function getProfile(database: Database, accountId: string): Profile {
  const rows = database.selectRows<Community & { role: MemberRole }>(
    `SELECT ${COMMUNITY_COLUMNS}, role FROM members JOIN communities ON communities.id = community_id
     WHERE account_id = @accountId AND status = 'active' ORDER BY name COLLATE NOCASE`,
    { accountId }
  );
  return {
    account: getAccount(database, accountId),
    memberships: rows.map(({ role, ...community }) => ({ community, role })),
  };
}

export function listProfiles(database: Database, { q, cursor }: ListQuery): Page<Profile> {
  const page = selectPage<{ id: string }>(database, {
    table: 'accounts',
    columns: 'id',
    condition: 'instr(email, lower(@q)) > 0',
    sortKey: 'email',
    direction: 'ASC',
    parameters: { q },
    cursor,
    pageSize: MANAGER_PAGE_SIZE,
  });
  return { ...page, items: page.items.map(({ id }) => getProfile(database, id)) };
}
