import { create, TIMEOUT_ERROR } from 'apisauce';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

const CODES_BY_STATUS = { 413: 'payload_too_large', 429: 'rate_limited' };

function toApiError({ status, problem, data, originalError }) {
  if (!status) {
    const code = problem === TIMEOUT_ERROR ? 'timeout' : 'network_error';
    return new ApiError({ code, cause: originalError });
  }
  if (data?.error?.code) {
    return new ApiError({ ...data.error, status });
  }
  if (CODES_BY_STATUS[status]) {
    return new ApiError({ code: CODES_BY_STATUS[status], status });
  }
  // A proxy or a Wi-Fi sign-in page answered, so the API has neither accepted nor rejected it.
  return new ApiError({ code: 'network_error', message: `HTTP ${status} is not from the API` });
}

function isApiSuccess({ ok, headers }) {
  return ok && !headers?.['content-type']?.startsWith('text/html');
}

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
