import axios from 'axios';
import { createNetworkError, createResponseError, throwNetworkError } from './ApiError.js';
import { fetchEventStream } from './eventStream.js';
import { createClient } from './generated/client/index.js';
import * as operations from './generated/sdk.gen.js';

const REQUEST_TIMEOUT_MS = 10_000;

function createHttpClient({ apiUrl, http }) {
  const instance = axios.create({ adapter: http.axiosAdapter, timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(undefined, (error) => {
    const { response } = error;
    throw response
      ? createResponseError(response.status, response.data)
      : createNetworkError(error);
  });
  return createClient({ axios: instance, baseURL: apiUrl, throwOnError: true });
}

function parseJsonBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Creates the server's client. Each OpenAPI operation is a method, such as
 * `api.getGame({ path: { gameId } })`, that returns the validated reply or throws an ApiError.
 * @param {object} services
 * @param {object} credentials
 * @param {() => Promise<string>} credentials.getToken
 * @param {(token: string) => Promise<boolean>} credentials.discardToken Called with a token that
 *   the server refused. Returns true when the request may be repeated with a new token.
 */
export function createApi(services, credentials) {
  const client = createHttpClient(services);

  /** Turns a path on the server into a URL, and leaves an absolute URL as it is. */
  const resolveUrl = (path) => (path.startsWith('/') ? `${services.apiUrl}${path}` : path);

  const getAuthHeaders = async (getToken = credentials.getToken) => ({
    Authorization: `Bearer ${await getToken()}`,
  });

  /** Runs `sendRequest(getToken)`. Public operations never call `getToken`. */
  async function sendWithSession(sendRequest) {
    let sentToken;
    async function getToken() {
      sentToken = await credentials.getToken();
      return sentToken;
    }
    try {
      return await sendRequest(getToken);
    } catch (error) {
      const isTokenRefused = sentToken !== undefined && error.code === 'unauthenticated';
      if (isTokenRefused && (await credentials.discardToken(sentToken))) {
        return sendRequest(getToken);
      }
      throw error;
    }
  }

  const bindOperation = (operation) => (options) =>
    sendWithSession(async (auth) => (await operation({ client, auth, ...options })).data);

  return {
    ...Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [name, bindOperation(operation)]),
    ),
    resolveUrl,
    getAuthHeaders,

    /** See fetchEventStream for `options`. */
    streamEvents: (path, options) =>
      sendWithSession(async (getToken) => {
        const headers = await getAuthHeaders(getToken);
        return fetchEventStream(services.http.fetch, resolveUrl(path), { ...options, headers });
      }),

    /** See the `files` service for `options`. Returns the parsed reply. */
    uploadFile: (uri, path, options) =>
      sendWithSession(async (getToken) => {
        const headers = { ...options.headers, ...(await getAuthHeaders(getToken)) };
        const { status, body } = await services.files
          .uploadFile(uri, resolveUrl(path), { ...options, headers })
          .catch(throwNetworkError);
        if (status >= 300) throw createResponseError(status, parseJsonBody(body));
        return parseJsonBody(body);
      }),
  };
}
