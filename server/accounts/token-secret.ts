import { createSecretKey, type KeyObject, randomBytes } from 'node:crypto';

import type { Database } from '../database/database';

const SECRET_BYTES = 32;

/** The key that signs tokens. It is generated on first use, so no two installations share one. */
export function loadTokenSecret(database: Database): KeyObject {
  return database.runTransaction(() => {
    const stored = database.selectRow<{ value: Buffer }>("SELECT value FROM server_secrets WHERE name = 'token'");
    const value = stored?.value ?? randomBytes(SECRET_BYTES);
    if (!stored) database.execute("INSERT INTO server_secrets (name, value) VALUES ('token', @value)", { value });
    return createSecretKey(value);
  });
}
