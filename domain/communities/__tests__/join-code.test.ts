import fc from 'fast-check';

import { buildJoinCode, buildPublicPageUrl, parseJoinCode } from '../join-code';

const SERVER_URL = 'https://bellcote.example';
const slugArbitrary = fc.stringMatching(/^[a-z0-9]{1,12}(-[a-z0-9]{1,12}){0,3}$/);
const whitespaceArbitrary = fc.stringMatching(/^[ \t\r\n]{0,3}$/);

test('reads the slug from a code or a public page URL, in any case and with any padding', () => {
  const formatArbitrary = fc.constantFrom(buildJoinCode, (slug: string) => buildPublicPageUrl(SERVER_URL, slug));
  const codeArbitrary = fc
    .tuple(slugArbitrary, formatArbitrary)
    .chain(([slug, formatCode]) =>
      fc.record({ slug: fc.constant(slug), code: fc.mixedCase(fc.constant(formatCode(slug))) })
    );

  fc.assert(
    fc.property(codeArbitrary, whitespaceArbitrary, whitespaceArbitrary, ({ slug, code }, prefix, suffix) => {
      expect(parseJoinCode(prefix + code + suffix, SERVER_URL)).toBe(slug);
    })
  );
});

test('never returns text that could change a request path', () => {
  const prefixArbitrary = fc.constantFrom('', 'cr-join:', 'cr-join:a', `${SERVER_URL}/c/`);
  const suffixArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(prefixArbitrary, suffixArbitrary, (prefix, suffix) => {
      expect(parseJoinCode(prefix + suffix, SERVER_URL) ?? '').toMatch(/^[a-z0-9-]{0,60}$/);
    }),
    { numRuns: 1000 }
  );
});

test.each([
  'cr-join://glenorrin',
  'cr-join: glenorrin',
  `${SERVER_URL}/c/glenorrin/`,
  `${SERVER_URL}/c/glenorrin?from=poster#top`,
])('accepts %s', (code) => {
  expect(parseJoinCode(code, SERVER_URL)).toBe('glenorrin');
});

test.each([
  '',
  'glenorrin',
  'cr-join:',
  'cr-join:glen orrin',
  'cr-join:glenorrin/alerts',
  `cr-join:${'a'.repeat(61)}`,
  'WIFI:S:Village Hall;T:WPA;P:scones;;',
  'https://other.example/c/glenorrin',
  `${SERVER_URL}.other.example/c/glenorrin`,
])('rejects "%s"', (code) => {
  expect(parseJoinCode(code, SERVER_URL)).toBeNull();
});
