import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { getErrorProperty } from '../lib/errors';
import { getSupportedSchemaVersion, readMigrations } from './migrate';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

function runWithConnection(
  file: string,
  options: Sqlite.Options,
  operation: (connection: Sqlite.Database) => void
): void {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const connection = new Sqlite(file, options);
  try {
    operation(connection);
  } finally {
    connection.close();
  }
}

/** Writes a consistent snapshot of `databaseFile`, which may be in use, to the new file `outputFile`. */
export function backUpDatabase(databaseFile: string, outputFile: string): void {
  if (existsSync(outputFile)) throw new Error(`${outputFile} already exists. Choose a new file name.`);

  // The rename ensures that an interrupted backup never looks complete.
  const partialFile = `${outputFile}.partial`;
  try {
    writeFileSync(partialFile, '', { mode: 0o600 });
    runWithConnection(databaseFile, { readonly: true }, (connection) => {
      connection.pragma('synchronous = FULL');
      connection.prepare('VACUUM INTO ?').run(partialFile);
    });
    renameSync(partialFile, outputFile);
  } finally {
    rmSync(partialFile, { force: true });
  }
}

function isIntactBackup(connection: Sqlite.Database): boolean {
  try {
    connection.prepare('SELECT 1 FROM communities, used_slugs');
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  }
}

function isDatabaseInUse(databaseFile: string): boolean {
  try {
    // In WAL mode every open connection holds a shared lock, so an exclusive lock fails while the server runs.
    runWithConnection(databaseFile, { timeout: 0 }, (connection) => {
      connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
    });
    return false;
  } catch (error) {
    // A missing or corrupt database is the usual reason for a restore, and must not block it.
    return getErrorProperty(error, 'code') === 'SQLITE_BUSY';
  }
}

/** Replaces `databaseFile` with `backupFile`. Returns the directory that now holds the replaced files, if any. */
export function restoreDatabase(databaseFile: string, backupFile: string): string | null {
  runWithConnection(backupFile, { readonly: true }, (connection) => {
    if (!isIntactBackup(connection)) throw new Error(`${backupFile} is damaged or is not a Bellcote backup.`);
    getSupportedSchemaVersion(connection, readMigrations().length);
  });
  if (isDatabaseInUse(databaseFile)) throw new Error(`${databaseFile} is in use. Stop the server, then restore.`);

  const dataDirectory = path.dirname(databaseFile);
  const stagedFile = `${databaseFile}.restoring`;
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  rmSync(stagedFile, { force: true });
  backUpDatabase(backupFile, stagedFile);

  const currentFiles = DATABASE_FILE_SUFFIXES.map((suffix) => databaseFile + suffix).filter(existsSync);
  let replacedDirectory: string | null = null;
  for (const file of currentFiles) {
    replacedDirectory ??= mkdtempSync(path.join(dataDirectory, 'replaced-'));
    renameSync(file, path.join(replacedDirectory, path.basename(file)));
  }
  renameSync(stagedFile, databaseFile);
  return replacedDirectory;
}
