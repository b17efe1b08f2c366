import { createParser } from 'eventsource-parser';
import { createResponseError, throwNetworkError } from './ApiError.js';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 45_000;

async function readEvents(response, { onChunk, onEvent }) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ event, data }) => onEvent(event, JSON.parse(data)) });
  for (;;) {
    const { done, value } = await reader.read().catch(throwNetworkError);
    if (done) return;
    onChunk();
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/**
 * Calls `onEvent(name, data)` for each server-sent event, and resolves when the server ends the
 * stream. Rejects with an ApiError when the request is refused, dropped, idle or aborted.
 */
export async function fetchEventStream(fetch, url, { method, headers, body, signal, onEvent }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  let timer = setTimeout(abortRequest, CONNECT_TIMEOUT_MS);
  function restartIdleTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }

  try {
    const response = await fetch(url, {
      method,
      headers: { ...headers, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    }).catch(throwNetworkError);
    if (!response.ok) {
      throw createResponseError(response.status, await response.json().catch(() => null));
    }
    restartIdleTimer();
    await readEvents(response, { onChunk: restartIdleTimer, onEvent });
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
