import { truncatePostcode } from '../search';

test.each([
  ['ab36 8ux', 'ab36'],
  ['AB368UX', 'AB36'],
  ['AB36 8U', 'AB36'],
  ['AB368U', 'AB36'],
  ['SW1A 1AA', 'SW1A'],
  ['M11AE', 'M1'],
  ['Newton LL57 2DG', 'Newton LL57'],
  ['AB36', 'AB36'],
  ['Newton', 'Newton'],
])('truncates %s to %s', (query, expected) => {
  expect(truncatePostcode(query)).toBe(expected);
});
