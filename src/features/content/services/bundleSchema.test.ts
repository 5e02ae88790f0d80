import { createMinimalBundle } from '../../../../test/fakes/hostedContent';
import { bundleSchema } from './bundleSchema';

const bundle = createMinimalBundle();

function getMessages(overrides: object) {
  const result = bundleSchema.safeParse({ ...bundle, ...overrides });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

it('accepts a bundle that has only the required fields', () => {
  expect(bundleSchema.parse(bundle)).toEqual(bundle);
});

it('ignores unknown fields', () => {
  const extended = { ...bundle, buoys: [], ports: [{ ...bundle.ports[0], depthM: 3 }] };

  expect(bundleSchema.parse(extended)).toEqual(bundle);
});

it.each(['zones', 'ports', 'shipStations', 'infoArticles', 'contacts'] as const)(
  'rejects a duplicate id in %s',
  (name) => {
    const [item] = bundle[name];

    expect(getMessages({ [name]: [item, item] })).toEqual([`${name}: duplicate id "${item.id}"`]);
  },
);

it('rejects a port whose contact is missing', () => {
  expect(getMessages({ contacts: [] })).toEqual([expect.stringContaining('contactId "contact"')]);
});

it('rejects a departure whose station is missing', () => {
  expect(getMessages({ shipStations: [] })).toEqual([
    expect.stringContaining('stationId "station"'),
  ]);
});

it('rejects a station whose operator is missing', () => {
  const station = { ...bundle.shipStations[0], operatorId: 'zsg' };

  expect(getMessages({ shipStations: [station] })).toEqual([
    expect.stringContaining('operatorId "zsg"'),
  ]);
});

it('rejects a publishedAt whose offset does not exist', () => {
  expect(getMessages({ publishedAt: '2027-06-01T00:00:00+99:99' })).not.toEqual([]);
});

it('accepts a zone that is valid for a single day', () => {
  const zone = { ...bundle.zones[0], validFrom: '2027-06-01', validTo: '2027-06-01' };

  expect(getMessages({ zones: [zone] })).toEqual([]);
});

it.each([
  [
    'a zone that ends before it starts',
    'zones',
    { validFrom: '2027-06-02', validTo: '2027-06-01' },
  ],
  ['a season that ends before it starts', 'departures', { seasonTo: '2026-12-31' }],
  ['a negative speed limit', 'zones', { speedLimitKmh: -10 }],
  ['a port with latitude and longitude swapped', 'ports', { lat: 8.7, lon: 47.25 }],
  ['a negative berth count', 'ports', { guestBerths: -1 }],
  ['a departure at 25:00', 'departures', { time: '25:00' }],
  ['a link that is not http or https', 'contacts', { url: 'javascript:alert(1)' }],
  ['a phone number with a control code', 'contacts', { phone: '*21*117#' }],
] as const)('rejects %s', (_description, name, changes) => {
  expect(getMessages({ [name]: [{ ...bundle[name][0], ...changes }] })).not.toEqual([]);
});
