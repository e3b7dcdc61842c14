import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

import { checkNativeStyles } from '../check-native-styles';

const createDirectory = setUpTemporaryDirectories();

test('a bundle with class names but no stylesheet fails the build', () => {
  const outputDirectory = createDirectory();
  writeFileSync(path.join(outputDirectory, 'index.hbc'), 'bg-urgent-tint text-urgent-ink');

  expect(() => checkNativeStyles(outputDirectory)).toThrow(/index\.hbc has no NativeWind stylesheet/);
});
