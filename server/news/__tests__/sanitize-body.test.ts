import fc from 'fast-check';

import { sanitizeBody, summarizeBody } from '../sanitize-body';

test.each([
  ['event handlers and styles', '<p onclick="x()" style="color:red">Hi</p>', '<p>Hi</p>'],
  ['images', '<p>Hi<img src="https://example.org/pixel.gif"></p>', '<p>Hi</p>'],
  ['frames and forms', '<iframe src="https://example.org"></iframe><form><input>Hi</form>', 'Hi'],
  ['script links', '<a href=" jav&#x09;ascript:x()">Hi</a>', 'Hi'],
  ['control characters written as entities', '<p>H&#1;i</p>', '<p>Hi</p>'],
])('removes %s', (_name, html, expected) => {
  expect(sanitizeBody(html)).toBe(expected);
});

test.each([
  [
    'Word',
    '<html><head><title>Doc</title><style>p{margin:0}</style></head><body><!--[if gte mso 9]><xml>x</xml><![endif]-->' +
      '<p class=MsoNormal><b style="mso-bidi-font-weight:normal">AGM</b> on <i>Monday</i><o:p></o:p></p>' +
      '<p class=MsoNormal><o:p>&nbsp;</o:p></p></body></html>',
    '<p><strong>AGM</strong> on <em>Monday</em></p>',
  ],
  [
    'Google Docs',
    '<b style="font-weight:normal"><p><span style="font-weight:700">AGM</span><span> at </span>' +
      '<span style="text-decoration:line-through">7pm</span></p></b>',
    '<p><strong>AGM</strong> at <s>7pm</s></p>',
  ],
  [
    'a web page',
    '<div><div>One</div><div><a href="https://example.org" target="_top">Two</a></div></div>',
    '<p>One</p><p><a href="https://example.org">Two</a></p>',
  ],
  [
    'a table',
    '<table border=1><tr><td>Bins</td><td>Friday</td></tr></table>',
    '<table><tr><td>Bins</td><td>Friday</td></tr></table>',
  ],
])('keeps the meaning of a paste from %s', (_name, html, expected) => {
  expect(sanitizeBody(html)).toBe(expected);
});

test('refuses deep nesting', () => {
  expect(() => sanitizeBody(`${'<div>'.repeat(3000)}Hi`)).toThrow('too many levels');
});

test('does not count void or implicitly closed tags as nesting', () => {
  expect(sanitizeBody('<p>Line<br>'.repeat(100))).toBe('<p>Line<br /></p>'.repeat(100));
});

test('refuses a body with no text left', () => {
  expect(() => sanitizeBody('<script>alert(1)</script>')).toThrow('Write the story');
});

test('no mix of markup fragments yields a tag or attribute outside the allow-list', () => {
  const fragment = fc.constantFrom(
    ...['script', 'svg', 'math', 'style', 'textarea', 'title', 'xmp', 'noembed', 'option', 'p', 'b', 'span'].flatMap(
      (tag) => [`<${tag}>`, `</${tag}>`]
    ),
    ...[
      '<img src=x onerror=x()>',
      '&lt;img src=x onerror=x()&gt;',
      '<a href="javascript:x()">',
      '<!--',
      '-->',
      '<',
      '"',
    ]
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 12 }), (fragments) => {
      const body = sanitizeBody(`Text${fragments.join('')}`);

      expect(body.replace(/<\/?(p|strong)>/g, '')).not.toContain('<');
    }),
    { numRuns: 500 }
  );
});

test('a long summary ends at a word', () => {
  expect(summarizeBody(`<p>${'village '.repeat(40)}</p>`)).toBe(`${'village '.repeat(20).trim()}…`);
});
