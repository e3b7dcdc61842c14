import { NATIONS } from '../../communities/schema';
import { alertInputSchema } from '../input';
import { getAlertTemplates } from '../templates';

test.each(NATIONS)('every template for %s can be sent unedited', (nation) => {
  for (const template of Object.values(getAlertTemplates(nation))) {
    expect(alertInputSchema.parse(template)).toMatchObject(template);
    expect(template.message).not.toMatch(/[[{<]|null|undefined/);
  }
});

test('Northern Ireland’s templates give none of Great Britain’s numbers', () => {
  const templates = getAlertTemplates('northern_ireland');

  expect(templates.power.message).toContain('03457 643 643');
  expect(JSON.stringify(templates)).not.toMatch(/\b105\b|0800 111 999|Floodline/);
});
