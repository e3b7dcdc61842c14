import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';

// The build copies this directory next to the bundle.
const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** The SQL of each numbered migration, in order. A schema version is the count of migrations applied. */
export function readMigrations(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
}

/** Returns the schema version, and throws if it is above `latestVersion`. */
export function getSupportedSchemaVersion(connection: Sqlite.Database, latestVersion: number): number {
  const version = Number(connection.pragma('user_version', { simple: true }));
  if (version > latestVersion) {
    throw new Error(
      `${connection.name} was written by a newer release (schema version ${version}; ` +
        `this release supports up to ${latestVersion}). Upgrade Bellcote or restore an older backup.`
    );
  }
  return version;
}

/** Applies each pending migration in its own transaction. */
export function applyMigrations(connection: Sqlite.Database, migrations: string[]): void {
  const applyPendingMigration = connection.transaction((sql: string, version: number) => {
    // Read under the write lock, because another process may be migrating too.
    if (getSupportedSchemaVersion(connection, migrations.length) >= version) return;
    connection.exec(sql);
    connection.pragma(`user_version = ${version}`);
  });
  migrations.forEach((sql, index) => applyPendingMigration.immediate(sql, index + 1));
}
