import { buildContact } from '@test/builders/content';

import { groupContacts, searchContacts } from '../directory';

const surgery = buildContact({ name: 'St Brìde’s Surgery', category: 'Health care', phone: '+44 (0)1632 960123' });
const wardens = buildContact({ name: 'Wardens', category: 'Volunteers', description: 'Sand-bags and pumps.' });
const pharmacy = buildContact({ name: 'Pharmacy', category: 'HEALTH  CARE', phone: null });
const contacts = [surgery, wardens, pharmacy];

test('categories group regardless of case and spacing, in the editor’s order', () => {
  expect(groupContacts(contacts)).toEqual([
    { category: 'Health care', contacts: [surgery, pharmacy] },
    { category: 'Volunteers', contacts: [wardens] },
  ]);
});

test.each([
  ['', contacts],
  ['surgery BRIDES', [surgery]],
  ['health', [surgery, pharmacy]],
  ['sandbags', [wardens]],
  ['01632960123', [surgery]],
  ['surgery pumps', []],
])('searches for %p', (query, expected) => {
  expect(searchContacts(contacts, query)).toEqual(expected);
});
