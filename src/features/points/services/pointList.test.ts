import { createPoint } from '../../../../test/fakes/points';
import { searchPoints, sortNewestFirst } from './pointList';

const namedPoint = createPoint(0, { name: 'Bucht Wädenswil' });
const notedPoint = createPoint(1, { name: 'Znacht', note: 'Café am Steg' });

it.each([
  ['Waedenswil', [namedPoint]],
  ['WADENSWIL', [namedPoint]],
  ['cafe', [notedPoint]],
  ['steg znacht', [notedPoint]],
  ['  ', [namedPoint, notedPoint]],
  ['.*', []],
])('searches names and notes for "%s"', (query, expectedPoints) => {
  expect(searchPoints([namedPoint, notedPoint], query)).toEqual(expectedPoints);
});

it('sorts the newest point first', () => {
  expect(sortNewestFirst([namedPoint, notedPoint])).toEqual([notedPoint, namedPoint]);
});

it('orders points of the same time alike, whatever order they were read in', () => {
  const twin = { ...notedPoint, createdAt: namedPoint.createdAt };

  expect(sortNewestFirst([twin, namedPoint])).toEqual(sortNewestFirst([namedPoint, twin]));
});
