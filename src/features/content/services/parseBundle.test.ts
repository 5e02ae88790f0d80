import shippedBundle from '../../../../assets/content/bundle.json';
import { bundleSchema } from './bundleSchema';
import { parseBundle } from './parseBundle';

const { zones, departures } = shippedBundle;

function parseWithChanges(changes: object, yieldToEventLoop = async () => {}) {
  return parseBundle(JSON.stringify({ ...shippedBundle, ...changes }), yieldToEventLoop);
}

it('gives the same result as the schema', async () => {
  expect(await parseWithChanges({})).toEqual(bundleSchema.parse(shippedBundle));
});

it('takes more steps for more departures', async () => {
  const yieldToEventLoop = jest.fn(async () => {});

  await parseWithChanges({ departures: Array(1000).fill(departures[0]) }, yieldToEventLoop);

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(10);
});

it.each([
  ['an invalid last zone', { zones: [...zones, { ...zones[0], id: 'last', polygon: [] }] }],
  ['an invalid last departure', { departures: [...departures, { ...departures[0], time: '' }] }],
  ['an id that repeats in another batch', { zones: [...zones, zones[0]] }],
])('rejects %s', async (_description, changes) => {
  await expect(parseWithChanges(changes)).rejects.toThrow();
});
