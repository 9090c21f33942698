const { isUndefined, omitBy } = require('lodash');

/**
 * A client for the demo loader and the end-to-end tests. Each method resolves with the response
 * body, or rejects with an error that has the response's `status` and error `code`.
 */
function createApiClient(serverUrl, headers = {}) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: isJson ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const hasJsonBody = text !== '' && response.headers.get('Content-Type')?.includes('json');
    const result = hasJsonBody ? JSON.parse(text) : text;
    if (!response.ok) {
      const error = new Error(`${method} ${path} returned status ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, code: result.error?.code });
    }
    return result;
  }

  return {
    get: (path, query) =>
      sendRequest('GET', `${path}?${new URLSearchParams(omitBy(query, isUndefined))}`),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),

    /** Sends `buffer` as the multipart field `file`, beside the text `fields`. */
    upload(path, { name, buffer }, fields = {}) {
      const formData = new FormData();
      Object.entries(fields).forEach(([key, value]) => formData.append(key, value));
      formData.append('file', new Blob([buffer]), name);
      return sendRequest('POST', path, formData);
    },

    withToken: token =>
      createApiClient(serverUrl, { ...headers, Authorization: `Bearer ${token}` }),
  };
}

module.exports = { createApiClient };
