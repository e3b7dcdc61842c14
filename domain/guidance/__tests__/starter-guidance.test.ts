import { NATIONS } from '../../communities/schema';
import { getNationalNumbers } from '../../contacts/national-numbers';
import { getStarterGuidance } from '../starter-guidance';
import { parseGuidanceStep } from '../steps';

const getAllSteps = (nation) => getStarterGuidance(nation).flatMap((topic) => topic.steps);
const getAllText = (nation) => getAllSteps(nation).join('\n');

describe.each(NATIONS)('starter guidance for %s', (nation) => {
  const topics = getStarterGuidance(nation);

  test('starts with Power cut and Flooding', () => {
    expect(topics.slice(0, 2)).toMatchObject([
      { title: 'Power cut', kind: 'power_cut' },
      { title: 'Flooding', kind: 'flooding' },
    ]);
  });

  test('has nine topics with distinct icons', () => {
    expect(topics.map((topic) => topic.icon)).toEqual([
      'power',
      'flood',
      'storm',
      'cold',
      'heat',
      'water',
      'gas',
      'fire',
      'kit',
    ]);
  });

  test('has at most 30 steps per topic', () => {
    expect(topics.filter((topic) => topic.steps.length > 30)).toEqual([]);
  });

  test('has at most 300 characters per step', () => {
    expect(getAllSteps(nation).filter((step) => step.length > 300)).toEqual([]);
  });

  test('has no duplicate step within a topic', () => {
    for (const topic of topics) {
      const texts = topic.steps.map((step) => parseGuidanceStep(step).text);
      expect([...new Set(texts)]).toEqual(texts);
    }
  });

  test('has one to three danger steps per topic', () => {
    for (const topic of topics) {
      const dangerCount = topic.steps.filter((step) => parseGuidanceStep(step).section === 'danger').length;
      expect([1, 2, 3]).toContain(dangerCount);
    }
  });

  test('contains only the phone numbers of that nation', () => {
    const expectedNumbers = getNationalNumbers(nation).map((entry) => entry.phone);
    const numbersInText = getAllText(nation).match(/\b\d{3,}( \d{3,})*\b(?! mg)/g);

    expect(expectedNumbers).toEqual(expect.arrayContaining(numbersInText));
  });
});

test('Northern Ireland gets no number or scheme of Great Britain', () => {
  expect(getAllText('northern_ireland')).not.toMatch(/\b105\b|\b111\b|Floodline|Priority Services|flood warnings/);
});

test('Northern Ireland gets the Medical Customer Care Register', () => {
  expect(getAllText('northern_ireland')).toContain('Medical Customer Care Register');
});

test('only England gets the English flood warning levels', () => {
  expect(NATIONS.filter((nation) => getAllText(nation).includes('severe flood warning'))).toEqual(['england']);
});
