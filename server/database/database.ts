import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { createSearchMatcher } from '@domain/common/search-text';

import { applyMigrations, readMigrations } from './migrate';

/** A SQLite connection with cached statements and commit callbacks. Parameters are named: `@name`. */
export class Database {
  readonly connection: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private readonly commitCallbacks: (() => void)[] = [];

  constructor(connection: Sqlite.Database) {
    this.connection = connection;
  }

  selectRow<Row>(sql: string, parameters: object = {}): Row | undefined {
    return this.prepareStatement(sql).get(parameters) as Row | undefined;
  }

  selectRows<Row>(sql: string, parameters: object = {}): Row[] {
    return this.prepareStatement(sql).all(parameters) as Row[];
  }

  /** The first column of the first row, such as a count. NULL and no row both give 0. */
  selectNumber(sql: string, parameters: object = {}): number {
    return Object.values(this.selectRow<Record<string, number | null>>(sql, parameters) ?? {})[0] ?? 0;
  }

  hasRow(sql: string, parameters: object = {}): boolean {
    return this.selectRow(sql, parameters) !== undefined;
  }

  /** Returns the number of rows changed. */
  execute(sql: string, parameters: object = {}): number {
    return this.prepareStatement(sql).run(parameters).changes;
  }

  /** Holds the write lock throughout, so a check and its write are atomic across processes. May be nested. */
  runTransaction<Result>(operation: () => Result): Result {
    const callbackCount = this.commitCallbacks.length;
    let result: Result;
    try {
      result = this.connection.transaction(operation).immediate();
    } catch (error) {
      this.commitCallbacks.length = callbackCount;
      throw error;
    }
    if (!this.connection.inTransaction) this.commitCallbacks.splice(0).forEach((callback) => callback());
    return result;
  }

  /** Runs `callback` once the current transaction commits, and never if it rolls back. */
  runAfterCommit(callback: () => void): void {
    if (this.connection.inTransaction) this.commitCallbacks.push(callback);
    else callback();
  }

  close(): void {
    this.connection.close();
  }

  private prepareStatement(sql: string): Sqlite.Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.connection.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}

/** Opens or creates `databaseFile`, which may be `:memory:`, and brings its schema up to date. */
export function openDatabase(databaseFile: string): Database {
  mkdirSync(path.dirname(databaseFile), { recursive: true, mode: 0o700 });
  // SQLite would let every local user read the token key. Its WAL files inherit this mode.
  if (databaseFile !== ':memory:' && !existsSync(databaseFile)) {
    writeFileSync(databaseFile, '', { flag: 'a', mode: 0o600 });
  }
  const connection = new Sqlite(databaseFile);
  try {
    connection.pragma('journal_mode = WAL');
    // An acknowledged write must survive power loss.
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    connection.function('matches_search', { deterministic: true }, (text, query) =>
      Number(createSearchMatcher(String(query))(String(text)))
    );
    applyMigrations(connection, readMigrations());
  } catch (error) {
    connection.close();
    throw error;
  }
  return new Database(connection);
}
