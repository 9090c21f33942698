// These statuses say nothing about the request itself, so the same request may succeed later.
const isTransientStatus = status => status === 401 || status === 429 || status >= 500;

/**
 * Every failure of a request. `code` is the server's ErrorCode, or one of `offline`, `timeout`,
 * `network_error` and `storage_failed`, for which `status` is null.
 */
export class ApiError extends Error {
  constructor({ code, message = code, status = null, details = [], cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    /** @type {import('./schema').ErrorDetail[]} */
    this.details = details;
  }

  /** True unless the server has rejected the request. */
  get isTransient() {
    return this.status === null || isTransientStatus(this.status);
  }

  /** True if the server may have committed the request although no success arrived. */
  get isOutcomeUnknown() {
    return this.code === 'timeout' || this.code === 'network_error' || this.status >= 500;
  }
}
