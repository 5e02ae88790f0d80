import { createPoint } from '../../../../test/fakes/points';
import { findDraftErrors, normalizeDraft } from './pointSchema';

it.each([
  ['a name of spaces', { name: ' \t\n\u00a0' }, ['nameBlank']],
  ['a name of control characters', { name: '\u0000\u0007' }, ['nameBlank']],
  ['a name of 60 emoji', { name: '🌊'.repeat(60) }, []],
  ['a name of 60 characters between spaces', { name: ` ${'a'.repeat(60)} ` }, []],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, ['nameTooLong']],
  ['a note of 2,000 emoji', { note: '🌊'.repeat(2000) }, []],
  ['a note of 2,001 characters', { note: 'a'.repeat(2001) }, ['noteTooLong']],
  ['a corner of the coverage box', { lat: 47.4, lon: 8.4 }, []],
  ['a position north of the coverage box', { lat: 47.4001 }, ['outsideCoverage']],
  ['a position that is not a number', { lon: NaN }, ['outsideCoverage']],
])('validates %s', (_description, overrides, expectedErrors) => {
  expect(findDraftErrors(createPoint(0, overrides))).toEqual(expectedErrors);
});

it('trims the name and keeps the white space of the note', () => {
  const draft = normalizeDraft(createPoint(0, { name: ' Bay ', note: ' Sand\n' }));

  expect(draft).toMatchObject({ name: 'Bay', note: ' Sand\n' });
});

it('replaces characters that XML cannot hold with a space', () => {
  expect(normalizeDraft(createPoint(0, { note: 'a\u000bb\ud800c' })).note).toBe('a b c');
});
