import { AxiosError } from 'axios';

class StatusReply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A route's reply that fails with `status` and the error `code`. */
export const buildErrorReply = (status, code) => new StatusReply(status, { code, message: code });

/** A route handler for a server that cannot be reached. */
export function dropConnection() {
  throw new Error('Network request failed');
}

/** Serves `events`, a sync or async iterable of `[name, data]`, as a fetch response body. */
function createEventBody(events) {
  async function* encodeEvents() {
    for await (const [name, data] of events) {
      yield new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
    }
  }
  const chunks = encodeEvents();
  return { getReader: () => ({ read: () => chunks.next() }) };
}

/**
 * Stands in for the server beneath the real API client, which validates every reply.
 * `routes` maps `'GET /games'` to a reply, or to a function of `{ query, body, headers, signal }`
 * that returns one. An event stream's reply is the scripted list of its `[name, data]` events.
 */
export function createFakeServer(routes) {
  const requests = [];

  async function handleRequest(method, url, { body, headers, signal }) {
    const { pathname, searchParams } = new URL(url);
    const route = `${method.toUpperCase()} ${pathname}`;
    const request = { route, query: Object.fromEntries(searchParams), body, headers, signal };
    requests.push(request);
    const handler = route in routes ? routes[route] : buildErrorReply(404, 'notFound');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    return reply instanceof StatusReply ? reply : new StatusReply(200, reply);
  }

  async function axiosAdapter(config) {
    const { method, url, data, headers, signal } = config;
    const options = { body: data && JSON.parse(data), headers, signal };
    const { status, body } = await handleRequest(method, url, options);
    const response = { status, data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  }

  async function fetch(url, { method, body: text, ...options }) {
    const reply = await handleRequest(method, url, { ...options, body: text && JSON.parse(text) });
    const { status, body } = reply;
    return { ok: status < 400, status, json: async () => body, body: createEventBody(body) };
  }

  async function uploadFile(uri, url, { method, multipart, ...options }) {
    const body = { uri, ...multipart?.parameters };
    const reply = await handleRequest(method, url, { ...options, body });
    return { status: reply.status, body: JSON.stringify(reply.body) };
  }

  return {
    routes,
    http: { axiosAdapter, fetch },
    uploadFile,
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
