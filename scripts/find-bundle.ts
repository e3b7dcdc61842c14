import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the relative path of the first file that matches `namePattern` and whose content satisfies `predicate`. */
export function findBundle(
  outputDirectory: string,
  namePattern: RegExp,
  predicate: (content: Buffer) => boolean
): string | undefined {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => namePattern.test(name))
    .find((name) => predicate(readFileSync(path.join(outputDirectory, name))));
}
