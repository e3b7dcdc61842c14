import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { setUpCommunityFixture } from '@test/server/community-fixture';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

import { backUpDatabase, restoreDatabase } from '../backup';
import { openDatabase } from '../database';
import { applyMigrations, readMigrations } from '../migrate';

const createDirectory = setUpTemporaryDirectories();

function createDatabaseFile(sql = '') {
  const databaseFile = path.join(createDirectory(), 'test.sqlite');
  openDatabase(databaseFile).connection.exec(sql).close();
  return databaseFile;
}

test('a new database is readable only by its owner', () => {
  expect(statSync(createDatabaseFile()).mode & 0o777).toBe(0o600);
});

describe('migrations', () => {
  test('a failed migration is rolled back, and applies once corrected', () => {
    const connection = new Sqlite(':memory:');
    const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id)'];
    expect(() => applyMigrations(connection, [migrations[0], `${migrations[1]}; INVALID`])).toThrow('syntax error');
    expect(connection.pragma('user_version', { simple: true })).toBe(1);

    applyMigrations(connection, migrations);

    expect(connection.pragma('user_version', { simple: true })).toBe(2);
  });

  test('version 4 keeps every announcement, and dates those whose event was never edited', () => {
    const connection = new Sqlite(':memory:');
    applyMigrations(connection, readMigrations().slice(0, 3));
    connection.exec(`
      PRAGMA foreign_keys = OFF;
      INSERT INTO event_announcements VALUES ('village', 'edited'), ('village', 'series'), ('village', 'single');
      INSERT INTO events (id, series_id, version, community_id, updated_at, title, category, starts_at, ends_at, all_day,
        status, description)
      SELECT *, 'village', '2027-01-08', '', 'event', '2027-02-01', '2027-02-02', 0, 'published', ''
      FROM (VALUES ('edited', NULL, 2), ('occurrence', 'series', 1), ('single', NULL, 1))`);

    applyMigrations(connection, readMigrations());

    expect(connection.prepare('SELECT subject_id, announced_at FROM event_announcements').raw().all()).toEqual([
      ['edited', null],
      ['series', '2027-01-08'],
      ['single', '2027-01-08'],
    ]);
  });

  test('a database from a newer release is refused', () => {
    expect(() => openDatabase(createDatabaseFile('PRAGMA user_version = 999'))).toThrow('newer release');
  });
});

describe('backup and restore', () => {
  test('a backup never overwrites a file', () => {
    expect(() => backUpDatabase(createDatabaseFile(), createDatabaseFile())).toThrow('already exists');
  });

  test('a backup of a missing database fails and leaves no file', () => {
    const directory = createDirectory();

    expect(() => backUpDatabase(path.join(directory, 'missing'), path.join(directory, 'backup'))).toThrow(
      'does not exist'
    );
    expect(readdirSync(directory)).toEqual([]);
  });

  test('a truncated backup is refused', () => {
    const backupFile = createDatabaseFile();
    writeFileSync(backupFile, readFileSync(backupFile).subarray(0, 20_000));

    expect(() => restoreDatabase(createDatabaseFile(), backupFile)).toThrow('is damaged');
  });

  test('a backup from a newer release is refused', () => {
    const backupFile = createDatabaseFile('PRAGMA user_version = 999');

    expect(() => restoreDatabase(createDatabaseFile(), backupFile)).toThrow('newer release');
  });

  test('a restore replaces a corrupt database and keeps it', () => {
    const databaseFile = createDatabaseFile();
    writeFileSync(databaseFile, 'corrupt');

    const replacedDirectory = restoreDatabase(databaseFile, createDatabaseFile("INSERT INTO used_slugs VALUES ('a')"));

    expect(readFileSync(path.join(replacedDirectory, 'test.sqlite'), 'utf8')).toBe('corrupt');
    const database = openDatabase(databaseFile);
    expect(database.selectRows('SELECT slug FROM used_slugs')).toEqual([{ slug: 'a' }]);
    database.close();
  });
});

describe('a full disk', () => {
  const fixture = setUpCommunityFixture({ settings: { logLevel: 'silent' } });
  const longStory = { bodyHtml: 'word '.repeat(3900) };

  function setMaxPageCount(pageCount: number) {
    fixture.server.context.database.connection.pragma(`max_page_count = ${pageCount}`);
  }

  // SQLite raises a limit that is too low to the current size.
  beforeEach(() => setMaxPageCount(1));

  test('gives a clear error, and saves and broadcasts nothing', async () => {
    const revisions = await fixture.getRevisions();
    const live = await fixture.openLiveConnection();

    await fixture.postItem('news', longStory).expect(507, /storage is full, so nothing was saved/);

    expect(await fixture.listPublicItems('news')).toEqual([]);
    expect(await fixture.getRevisions()).toEqual(revisions);
    expect(await live.drainMessages()).toEqual([]);
  });

  test('needs no restart once there is space', async () => {
    await fixture.postItem('news', longStory).expect(507);

    setMaxPageCount(100_000);

    await fixture.postItem('news', longStory).expect(201);
  });
});
