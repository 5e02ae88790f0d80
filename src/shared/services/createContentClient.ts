import { concatenateBytes } from './concatenateBytes';
import { ContentError } from './ContentError';
import type { Clock } from './deviceServices';
import type { ContentClient, ContentFile, ContentRequest } from './offlineServices';

/** Counts from the last received chunk, so a slow connection can finish a large file. */
export const IDLE_TIMEOUT_MS = 30_000;

const STATUS_OK = 200;
const STATUS_NOT_MODIFIED = 304;

/** A `fetch` whose responses stream their body. */
export type StreamingFetch = (
  url: string,
  options: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

interface ContentClientOptions {
  contentUrl: string;
  fetch: StreamingFetch;
  clock: Clock;
}

/** Expo's fetch can drop its abort listener after a native error and leave a read pending. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createContentClient({
  contentUrl,
  fetch,
  clock,
}: ContentClientOptions): ContentClient {
  const baseUrl = contentUrl.endsWith('/') ? contentUrl : `${contentUrl}/`;

  async function receiveFile(
    { fileName, maxBytes, etag }: ContentRequest,
    signal: AbortSignal,
    onChunk: (receivedBytes: number) => void,
  ): Promise<ContentFile | null> {
    function assertWithinLimit(byteCount: number) {
      if (byteCount <= maxBytes) return;
      throw new ContentError('tooLarge', `${fileName} exceeds maxBytes (${maxBytes})`);
    }

    // Both platforms have an HTTP cache that could answer with an outdated file.
    const headers = { 'Cache-Control': 'no-cache', ...(etag ? { 'If-None-Match': etag } : {}) };
    const response = await fetch(baseUrl + fileName, { headers, credentials: 'omit', signal });
    if (response.status === STATUS_NOT_MODIFIED) return null;
    if (response.status !== STATUS_OK || !response.body) {
      throw new ContentError('server', `GET ${fileName} returned status ${response.status}`);
    }
    // A compressed body's Content-Length says little about the size that maxBytes limits.
    if (!response.headers.has('Content-Encoding')) {
      assertWithinLimit(Number(response.headers.get('Content-Length')) || 0);
    }

    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      receivedBytes += chunk.value.length;
      assertWithinLimit(receivedBytes);
      chunks.push(chunk.value);
      onChunk(receivedBytes);
    }
    return { bytes: concatenateBytes(chunks), etag: response.headers.get('ETag') };
  }

  return {
    async fetchFile(request) {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      let cancelTimeout = clock.startTimer(IDLE_TIMEOUT_MS, abortRequest);
      request.signal?.addEventListener('abort', abortRequest);
      if (request.signal?.aborted) abortRequest();

      function handleChunk(receivedBytes: number) {
        cancelTimeout();
        cancelTimeout = clock.startTimer(IDLE_TIMEOUT_MS, abortRequest);
        request.onProgress?.(receivedBytes);
      }

      try {
        return await Promise.race([
          receiveFile(request, controller.signal, handleChunk),
          rejectOnAbort(controller.signal),
        ]);
      } catch (error) {
        abortRequest();
        if (error instanceof ContentError) throw error;
        throw new ContentError('network', `GET ${request.fileName} failed`, { cause: error });
      } finally {
        cancelTimeout();
        request.signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
