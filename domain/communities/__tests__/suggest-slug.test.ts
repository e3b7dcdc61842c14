import fc from 'fast-check';

import { communityCreateSchema } from '../input';
import { suggestSlug } from '../suggest-slug';

test.each([
  ['Upper Newton', 'upper-newton'],
  [' St Mary’s & Tŷ Croes ', 'st-marys-ty-croes'],
  [`${'a'.repeat(59)} b`, 'a'.repeat(59)],
  ['村', ''],
])('suggests a slug for %j', (name, expectedSlug) => {
  expect(suggestSlug(name)).toBe(expectedSlug);
});

test('every non-empty suggestion is a valid slug', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 80, size: 'max' }).map(suggestSlug).filter(Boolean), (slug) => {
      expect(communityCreateSchema.shape.slug.parse(slug)).toBe(slug);
    })
  );
});
