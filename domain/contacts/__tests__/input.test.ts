import { contactInputSchema } from '../input';

function parseContact(fields: object) {
  return contactInputSchema.safeParse({ name: 'Surgery', category: 'Health', ...fields });
}

test.each(['01632 960123', '(01632) 960-123', '+44 (0)1632 960123'])('keeps the phone number %s as typed', (phone) => {
  expect(parseContact({ phone }).data?.phone).toBe(phone);
});

test.each(['123456', '1234567890123456', 'ask at the shop'])('refuses the phone number %s', (phone) => {
  expect(parseContact({ phone }).error?.issues[0]?.path).toEqual(['phone']);
});

test.each([
  ['example.org/surgery', 'https://example.org/surgery'],
  ['example.org:8080', 'https://example.org:8080'],
  ['http://example.org?page=1', 'http://example.org?page=1'],
  ['https://example.org/@surgery', 'https://example.org/@surgery'],
  ['  ', null],
])('reads the web address "%s" as %s', (web, expected) => {
  expect(parseContact({ web }).data?.web).toBe(expected);
});

test.each(['javascript:alert(1)', 'ftp://example.org', 'name@example.org', 'not a site'])(
  'refuses the web address %s',
  (web) => {
    expect(parseContact({ web }).error?.issues[0]?.path).toEqual(['web']);
  }
);
