import { suggestCategories } from '../category-suggestions';

const CATEGORIES = ['Health', 'Council', 'Community groups'];

test('partial text filters the suggestions regardless of case', () => {
  expect(suggestCategories(CATEGORIES, 'co')).toEqual(['Council', 'Community groups']);
});

test('a chosen suggestion leaves the others available', () => {
  expect(suggestCategories(CATEGORIES, 'Health')).toEqual(CATEGORIES);
});
