import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

import { palettes } from '@domain/common/palette';

function runTailwind(cliArguments: string[], cwd?: string) {
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', path.resolve('src/global.css'), ...cliArguments],
    { cwd, env: { ...process.env, NATIVEWIND_OS: 'android' }, stdio: 'pipe' }
  );
}

function formatHexColor(channels: number[]) {
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

const phoneCss = runTailwind(['--content', 'src/**/!(*.web|*.test).{ts,tsx}', '--no-autoprefixer']);
const { rules, rootVariables } = cssToReactNativeRuntime(phoneCss, { inlineRem: 16 });

test('the project in dev/ compiles the app’s classes too', () => {
  expect(runTailwind([], 'dev').toString()).toContain('.bg-card');
});

test('every hyphenated class compiles to a native style', () => {
  // Tailwind also takes single words in code and comments, such as "grid" and "filter", for classes.
  const classNames = Object.keys(rules).filter((className) => className.includes('-'));

  expect(classNames).toContain('bg-card');
  expect(classNames.filter((className) => rules[className].warnings)).toEqual([]);
});

test.each(['light', 'dark'])('every colour that a class uses resolves to its %s value', (scheme) => {
  const variables = new Set(JSON.stringify(rules).match(/--(?!tw-)[a-z-]+/g));

  expect(variables).toContain('--card');
  for (const variable of variables) {
    expect(formatHexColor(rootVariables[variable][scheme])).toBe(palettes[scheme][variable.replace('--', '')]);
  }
});
