import { parseLinkAddress } from '../link-address';

test.each([
  [' example.org/hall ', 'https://example.org/hall'],
  ['http://example.org', 'http://example.org'],
  ['clerk@example.org', 'mailto:clerk@example.org'],
  ['mailto:clerk@example.org', 'mailto:clerk@example.org'],
  ['(01632) 960123', 'tel:01632960123'],
  ['tel:01632960123', 'tel:01632960123'],
])('%j links to %s', (text, expectedUrl) => {
  expect(parseLinkAddress(text)).toBe(expectedUrl);
});

test.each(['', 'the hall', '/about', '#top', 'javascript:alert(1)', 'file:///C:/minutes.docx'])(
  '%j is not a link',
  (text) => {
    expect(parseLinkAddress(text)).toBeNull();
  }
);
