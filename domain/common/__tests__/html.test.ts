import fc from 'fast-check';

import { html, trustHtml } from '../html';

test('escapes text in content and attributes', () => {
  const text = `<b>"Tom" & 'Ann'</b>`;
  const escaped = '&lt;b&gt;&quot;Tom&quot; &amp; &#39;Ann&#39;&lt;/b&gt;';
  expect(String(html`<p title="${text}">${text}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('escapes nested templates and arrays once', () => {
  const items = ['a&b', 'c'].map((item) => html`<i>${item}</i>`);
  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('renders zero, but nothing for null, undefined or false', () => {
  expect(String(html`${0}${null}${undefined}${false}`)).toBe('0');
});

test('inserts trusted markup unchanged', () => {
  expect(String(html`${trustHtml('<br>')}`)).toBe('<br>');
});

test('no string can open a tag or close an attribute', () => {
  fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(String(html`${text}`))));
});
