import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createContentClient, IDLE_TIMEOUT_MS } from './createContentClient';

const flushPromises = () => new Promise(setImmediate);

/** Starts a request whose body the test feeds. Its `fetch` ignores the abort signal. */
function startRequest(contentUrl = 'https://content.example/lakes') {
  const clock = createFakeClock();
  const { readable, writable } = new TransformStream();
  const fetch = jest.fn(async () => new Response(readable));
  const result = createContentClient({ contentUrl, fetch, clock }).fetchFile({
    fileName: 'bundle.json',
    maxBytes: 100,
  });
  return { clock, fetch, result, body: writable.getWriter() };
}

it.each(['https://content.example/lakes', 'https://content.example/lakes/'])(
  'requests the file inside %s, without cookies',
  (contentUrl) => {
    expect(startRequest(contentUrl).fetch).toHaveBeenCalledWith(
      'https://content.example/lakes/bundle.json',
      expect.objectContaining({ credentials: 'omit' }),
    );
  },
);

it('finishes a slow download as long as chunks keep arriving', async () => {
  const { clock, body, result } = startRequest();

  for (const byte of [1, 2, 3]) {
    clock.advance(IDLE_TIMEOUT_MS - 1);
    await body.write(Uint8Array.of(byte));
    await flushPromises();
  }
  await body.close();

  expect((await result)?.bytes).toEqual(Uint8Array.of(1, 2, 3));
});

it('times out even when the abort leaves the read pending', async () => {
  const { clock, result } = startRequest();
  await flushPromises();

  clock.advance(IDLE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'network' });
});
