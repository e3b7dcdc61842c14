import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns a function that creates empty directories, all deleted after the Jest file has run. */
export function setUpTemporaryDirectories(): () => string {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'bellcote-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(rootDirectory, 'test-'));
}
