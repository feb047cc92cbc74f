import { allEndpoints } from '@/contract/endpoints';
import { errorBodySchema } from '@/contract/errors';

function findEndpoint(method, path) {
  return Object.values(allEndpoints).find((endpoint) => {
    const pattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/.]+')}$`);
    return endpoint.method === method && pattern.test(path);
  });
}

/** Throws when a JSON response departs from the contract, so every API test checks that too. */
function assertMatchesContract(method, path, response, body) {
  const schema = response.ok ? findEndpoint(method, path)?.response : errorBodySchema;
  schema?.parse(body);
}

/** Each method resolves with `{ status, headers, body }`. A body that is not JSON is a Buffer. */
export function createApiClient(serverUrl, token?) {
  async function sendRequest(method, path, { query = {}, body = undefined, headers = {} } = {}) {
    const url = new URL(`/api${path}`, serverUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (isJson)
      assertMatchesContract(method, url.pathname.slice('/api'.length), response, responseBody);
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    sendRequest,
    get: (path, query?, headers?) => sendRequest('get', path, { query, headers }),
    post: (path, body?, headers?) => sendRequest('post', path, { body, headers }),
    put: (path, body?, headers?) => sendRequest('put', path, { body, headers }),
    patch: (path, body?) => sendRequest('patch', path, { body }),
    delete: (path, body?) => sendRequest('delete', path, { body }),
  };
}
