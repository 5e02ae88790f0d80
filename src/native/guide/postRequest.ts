import type { Clock } from '../../shared/services/deviceServices';

const TIMEOUT_MS = 10_000;

interface PostRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

async function fetchJson({ url, headers, body }: PostRequest, signal: AbortSignal) {
  // Expo's fetch stores and sends cookies by default, which would identify the device.
  const response = await fetch(url, { method: 'POST', headers, body, credentials: 'omit', signal });
  if (!response.ok) throw new Error(`POST ${url} returned HTTP ${response.status}`);
  const text = await response.text();
  try {
    const json: unknown = JSON.parse(text);
    return json;
  } catch (error) {
    throw new Error(`POST ${url} returned a body that is not JSON`, { cause: error });
  }
}

/**
 * Resolves to the JSON body of the response. The timeout covers the body too, and rejects by
 * itself: on Android, aborting Expo's fetch does not reject a pending `response.text()`.
 */
export async function postRequest(request: PostRequest, clock: Clock): Promise<unknown> {
  const controller = new AbortController();
  let cancelTimer = () => {};
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimer = clock.startTimer(TIMEOUT_MS, () => {
      reject(new Error(`POST ${request.url} timed out after ${TIMEOUT_MS} ms`));
      controller.abort();
    });
  });
  try {
    return await Promise.race([timeout, fetchJson(request, controller.signal)]);
  } finally {
    cancelTimer();
  }
}
