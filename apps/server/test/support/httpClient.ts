/** Returns a `sendRequest` over real HTTP, with the signature of Fastify's `inject`. */
export function createFetchSender(origin) {
  return async ({ method, url, payload, headers }) => {
    const response = await fetch(`${origin}${url}`, {
      method,
      headers: payload ? { ...headers, 'content-type': 'application/json' } : headers,
      body: payload && JSON.stringify(payload),
    });
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  };
}

/** Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to `{ status, headers, body }`. */
export function createHttpClient(sendRequest, getAccessToken) {
  async function send(method, url, payload) {
    const headers = getAccessToken ? { authorization: `Bearer ${await getAccessToken()}` } : {};
    const response = await sendRequest({ method, url, payload, headers });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(response.body) : response.body,
    };
  }

  return {
    get: (url) => send('GET', url),
    post: (url, body) => send('POST', url, body),
    put: (url, body) => send('PUT', url, body),
    patch: (url, body) => send('PATCH', url, body),
    delete: (url, body) => send('DELETE', url, body),
  };
}

export function createUserClient(sendRequest, session, getAccessToken) {
  const { id, email } = session.user;
  return { ...createHttpClient(sendRequest, getAccessToken), id, email, session, getAccessToken };
}

/** Returns the body of a set-up request, which must succeed. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) throw new Error(`Set-up request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}
