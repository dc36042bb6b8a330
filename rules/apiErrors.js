const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Every failed call rejects with this. `message` is ready to show; `status` is 0 with no reply. */
export class ApiError extends Error {
  constructor({ message, code, fields, status = 0 }) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.isRetryable = status === 0 || status === 429 || status >= 500;
  }
}

export function createNetworkError() {
  const message = 'Could not reach the server. Check your connection and try again.';
  return new ApiError({ message, code: 'network' });
}

/** Maps an axios error to an ApiError. */
export function convertToApiError(error) {
  if (error.code === 'ERR_CANCELED')
    return new ApiError({ message: 'Cancelled.', code: 'cancelled' });
  if (TIMEOUT_CODES.includes(error.code)) {
    return new ApiError({ message: 'The server took too long to answer.', code: 'timeout' });
  }
  if (!error.response?.status) return createNetworkError();
  const { status, data } = error.response;
  const message = data?.message ?? 'The server could not do this. Try again in a moment.';
  return new ApiError({ message, code: data?.code, fields: data?.fields, status });
}
