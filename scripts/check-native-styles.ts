import { findBundle } from './find-bundle';

/** A colour variable, which occurs only in NativeWind's compiled stylesheet. */
const STYLESHEET_MARKER = '--urgent-tint';

/** Throws if a Hermes bundle in `outputDirectory` lacks the stylesheet. Such a bundle runs, but is unstyled. */
export function checkNativeStyles(outputDirectory: string): void {
  const bundleName = findBundle(outputDirectory, /\.hbc$/, (content) => !content.includes(STYLESHEET_MARKER));
  if (bundleName) {
    throw new Error(
      `${bundleName} has no NativeWind stylesheet. Build without tree shaking and with no other Metro running.`
    );
  }
}
