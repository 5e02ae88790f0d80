import { parseTrack } from './parseTrack';

const HEADER = 'elapsed_s,latitude,longitude,speed_mps,course_deg';
const TRACK = `${HEADER}\n0,47.228,8.705,2.5,90\n1.5,47.229,8.706,,\n`;

function parseText(text: string, encoding: BufferEncoding = 'utf8') {
  return parseTrack(Buffer.from(text, encoding), 'track.csv');
}

it('reads empty cells as absent and a missing accuracy as 5 m', () => {
  expect(parseText(TRACK)[1]).toEqual({
    elapsedS: 1.5,
    reading: { lat: 47.229, lon: 8.706, speedMps: null, courseDeg: null, accuracyM: 5 },
  });
});

it('finds columns by name and ignores unknown ones', () => {
  const [{ reading }] = parseText(`note,accuracy_m,${HEADER}\nStäfa,12,0,47.228,8.705,2.5,90`);

  expect(reading).toEqual({ lat: 47.228, lon: 8.705, speedMps: 2.5, courseDeg: 90, accuracyM: 12 });
});

it('keeps a row without a position for its time', () => {
  expect(parseText(`${TRACK}90,,,,`).at(-1)).toEqual({ elapsedS: 90, reading: null });
});

it.each([
  ['a byte order mark', `\uFEFF${TRACK}`],
  ['Windows line ends', TRACK.replaceAll('\n', '\r\n')],
  ['semicolons', TRACK.replaceAll(',', ';')],
  ['tabs', TRACK.replaceAll(',', '\t')],
  ['spaces after the commas', TRACK.replaceAll(',', ', ')],
  ['an upper-case header', TRACK.toUpperCase()],
  ['empty rows', `${TRACK}\n,,,,\n`],
  ['a comment line', `# Exported track\n${TRACK}`],
])('reads the same rows with %s', (_variant, text) => {
  expect(parseText(text)).toEqual(parseText(TRACK));
});

it('reads the same rows from UTF-16', () => {
  expect(parseText(`\uFEFF${TRACK}`, 'utf16le')).toEqual(parseText(TRACK));
});

it.each([
  ['a missing column', TRACK.replace('latitude', 'lat'), /lacks latitude/],
  ['text in a number column', TRACK.replace('2.5', 'fast'), /line 2.*"fast".*speed_mps/s],
  ['a spreadsheet error', TRACK.replace('1.5', '#N/A'), /line 3.*"#N\/A"/s],
  ['a missing time', TRACK.replace('1.5', ''), /line 3.*empty cell.*elapsed_s/s],
  ['Swiss grid coordinates', TRACK.replace('47.228', '1231500'), /line 2.*latitude/s],
  ['decimal commas', TRACK.replaceAll(',', ';').replaceAll('.', ','), /line 2.*decimal point/s],
  ['an empty file', '', /has no position/],
])('names the cause for %s', (_cause, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});
