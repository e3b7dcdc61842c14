/** Converts the value stored under `key` from one format version to the next. */
type StorageMigration = (key: string, value: unknown) => unknown;

/** The migration at index N converts version N + 1 to N + 2. Append only. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

export const STORAGE_VERSION = STORAGE_MIGRATIONS.length + 1;

export function migrateStoredValue(
  key: string,
  stored: { version: number; value?: unknown },
  migrations: StorageMigration[] = STORAGE_MIGRATIONS
): unknown {
  return migrations.slice(stored.version - 1).reduce((value, migrate) => migrate(key, value), stored.value);
}
