import { create, TIMEOUT_ERROR } from 'apisauce';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

// For an API error whose body was not parsed, because the request asked for a file.
const CODES_BY_STATUS = {
  400: 'invalid_request',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

const hasContentType = ({ headers }, type) => headers?.['content-type']?.startsWith(type);

function toApiError(response) {
  const { status, problem, data, originalError } = response;
  if (data?.error?.code) {
    return new ApiError({ ...data.error, status });
  }
  // A reverse proxy enforces its own limit on body size.
  if (CODES_BY_STATUS[status] && (hasContentType(response, 'application/json') || status === 413)) {
    return new ApiError({ code: CODES_BY_STATUS[status], status });
  }
  // Nothing answered, or a proxy or a Wi-Fi sign-in page did: the API has not rejected the request.
  const code = problem === TIMEOUT_ERROR ? 'timeout' : 'network_error';
  return new ApiError({ code, message: `${code} (status ${status})`, cause: originalError });
}

const isApiSuccess = response => response.ok && !hasContentType(response, 'text/html');

/**
 * Creates the HTTP client. Each method resolves with the response body or throws an ApiError.
 * `getContext` returns the current `{serverAddress, token, isOnline}`; a request's config may name
 * another `token`. `onSettled` receives `{token, error}` for every request that was sent.
 */
export function createApiClient({ getContext, onSettled, httpAdapter }) {
  const api = create({ timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });

  async function request(config) {
    const context = getContext();
    const { token = context.token, headers, ...axiosConfig } = config;
    if (!context.isOnline) {
      throw new ApiError({ code: 'offline' });
    }
    const response = await api.any({
      ...axiosConfig,
      baseURL: context.serverAddress,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
    });
    const error = isApiSuccess(response) ? null : toApiError(response);
    onSettled({ token, error });
    if (error) {
      throw error;
    }
    return response.data;
  }

  return {
    request,
    get: (url, params, config) => request({ ...config, method: 'get', url, params }),
    delete: (url, params, config) => request({ ...config, method: 'delete', url, params }),
    post: (url, data, config) => request({ ...config, method: 'post', url, data }),
    patch: (url, data, config) => request({ ...config, method: 'patch', url, data }),
    put: (url, data, config) => request({ ...config, method: 'put', url, data }),
    upload: (url, formData, config) =>
      request({
        ...config,
        method: 'post',
        url,
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
  };
}
