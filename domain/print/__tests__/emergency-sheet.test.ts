import { buildCommunity, buildContact, buildGuidanceTopic, buildPlace } from '@test/builders/content';

import { escapeHtml } from '../../common/html';
import { NATIONS } from '../../communities/schema';
import { getStarterGuidance } from '../../guidance/starter-guidance';
import { parseGuidanceStep } from '../../guidance/steps';
import { type EmergencySheetContent, renderEmergencySheet } from '../emergency-sheet';

function renderSheet(content: Partial<EmergencySheetContent>) {
  const publicPageUrl = 'https://bellcote.test/c/testvillage';
  return String(renderEmergencySheet({ community: buildCommunity(), publicPageUrl, ...content }));
}

test.each(NATIONS)('every starter warning for %s fits', (nation) => {
  const guidance = getStarterGuidance(nation).map((topic) => buildGuidanceTopic(topic));
  const sheet = renderSheet({ guidance });
  const warnings = guidance
    .flatMap((topic) => topic.steps.map(parseGuidanceStep))
    .filter(({ section }) => section === 'danger');
  expect(warnings.filter(({ text }) => !sheet.includes(escapeHtml(text)))).toEqual([]);
});

test('uses the numbers of the community’s nation', () => {
  expect(renderSheet({ community: buildCommunity({ nation: 'northern_ireland' }) })).toContain('03457 643 643');
});

test.each(['out_of_service', 'closed'] as const)('omits a defibrillator whose status is %s', (status) => {
  const places = [
    buildPlace({ category: 'defibrillator', name: 'Shop wall', status }),
    buildPlace({ category: 'defibrillator', name: 'School gate' }),
  ];
  expect(renderSheet({ places })).not.toContain('Shop wall');
  expect(renderSheet({ places })).toContain('School gate');
});

test('the only warm space is printed despite 100 meeting points', () => {
  const meetingPoints = Array.from({ length: 100 }, () => buildPlace({ category: 'meeting_point', name: 'Green' }));
  expect(renderSheet({ places: [...meetingPoints, buildPlace({ name: 'Reading room' })] })).toContain('Reading room');
});

test('states how many contacts were omitted', () => {
  const sheet = renderSheet({ contacts: Array.from({ length: 100 }, () => buildContact({ name: 'Warden' })) });
  const printedCount = sheet.match(/Warden/g).length;
  expect(sheet).toContain(`>${100 - printedCount} more not shown`);
});

test('names a topic whose warnings cannot all fit, and prints none of them', () => {
  const steps = Array.from({ length: 30 }, () => `Danger: ${'Keep clear. '.repeat(40)}`);
  const sheet = renderSheet({ guidance: [buildGuidanceTopic({ title: 'Landslip', steps })] });
  expect(sheet).toMatch(/Topics not shown \(1\):<\/b>\s+Landslip/);
  expect(sheet).not.toContain('Keep clear');
});

test('does not describe a list that was never fetched as empty', () => {
  expect(renderSheet({})).not.toContain('None listed');
  expect(renderSheet({})).toContain('Print again when online');
});
