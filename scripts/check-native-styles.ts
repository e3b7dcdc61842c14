import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A colour variable, which occurs only in NativeWind's compiled stylesheet. */
const STYLESHEET_MARKER = '--urgent-tint';

/** Throws if a Hermes bundle in `outputDirectory` lacks the stylesheet. Such a bundle runs, but is unstyled. */
export function checkNativeStyles(outputDirectory: string): void {
  const bundleName = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.hbc'))
    .find((name) => !readFileSync(path.join(outputDirectory, name)).includes(STYLESHEET_MARKER));
  if (bundleName) {
    throw new Error(
      `${bundleName} has no NativeWind stylesheet. Build without tree shaking and with no other Metro running.`
    );
  }
}
