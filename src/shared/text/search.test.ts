import { createSearchEntries, searchEntries } from './search';

const entries = createSearchEntries(['Wädenswil', 'Hafen Stäfa', 'Café Seerose'], (name) => name);

it.each([
  ['WÄDENSWIL', 'Wädenswil'],
  ['wadenswil', 'Wädenswil'],
  ['Waedenswil', 'Wädenswil'],
  ['cafe', 'Café Seerose'],
  [' staefa  hafen ', 'Hafen Stäfa'],
])('finds "%s" in "%s"', (query, expected) => {
  expect(searchEntries(entries, query)).toEqual([expected]);
});

it('returns every item for a blank query', () => {
  expect(searchEntries(entries, ' ')).toHaveLength(3);
});
