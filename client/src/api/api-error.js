export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `status` is null when the server did not answer. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = [] }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

/** Returns true when the same request may succeed later. */
export function isTransientError(error) {
  return error.code === NETWORK_ERROR_CODE || error.status >= 500;
}
