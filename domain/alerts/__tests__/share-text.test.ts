import { buildAlert, buildCommunity } from '@test/builders/content';

import { buildAlertShareText } from '../share-text';

const alert = buildAlert({ sentAt: '2027-07-09T18:30:00.000Z', expiresAt: '2027-07-10T08:00:00.000Z' });
const context = { community: buildCommunity(), serverUrl: 'https://bellcote.example', nowMs: Date.parse(alert.sentAt) };

test('an active alert is shared with its community, local times and public link', () => {
  expect(buildAlertShareText(alert, context).split('\n')).toEqual([
    'URGENT - Test Village',
    'River over the bridge',
    'Do not cross the lower bridge.',
    'Issued Fri 9 Jul, 7:30pm. Until Sat 10 Jul, 9am.',
    `https://bellcote.example/c/testvillage/alerts/${alert.id}`,
  ]);
});

test.each([
  ['ALL CLEAR', { type: 'all_clear' }, {}],
  ['WITHDRAWN', { state: 'withdrawn' }, {}],
  ['REPLACED BY A NEWER ALERT', { state: 'withdrawn' }, { isReplaced: true }],
  ['ENDED', {}, { nowMs: Date.parse(alert.expiresAt) + 1 }],
] as const)('text headed %s does not read as a current danger', (heading, alertOverrides, contextOverrides) => {
  const text = buildAlertShareText({ ...alert, ...alertOverrides }, { ...context, ...contextOverrides });

  expect(text.split('\n')[0]).toBe(`${heading} - Test Village`);
  expect(text).not.toMatch(/URGENT|Until/);
});
