import axios from 'axios';
import { handleRevokedToken, useAuthStore } from '../stores/authStore';

const REQUEST_TIMEOUT_MS = 20_000;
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

function convertToApiError(error) {
  if (axios.isCancel(error)) return new ApiError({ message: 'Cancelled.', code: 'cancelled' });
  if (TIMEOUT_CODES.includes(error.code)) {
    return new ApiError({ message: 'The server took too long to answer.', code: 'timeout' });
  }
  if (!error.response?.status) return createNetworkError();
  const { status, data } = error.response;
  const message = data?.message ?? 'The server could not do this. Try again in a moment.';
  return new ApiError({ message, code: data?.code, fields: data?.fields, status });
}

/** Calls resolve to the response body. */
export const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function configureClient(defaults) {
  Object.assign(client.defaults, defaults);
}

export function resolveServerUrl(path) {
  return client.getUri({ url: path });
}

export function getAuthHeaders() {
  const { token } = useAuthStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

client.interceptors.request.use((config) => {
  config.headers.set(getAuthHeaders(), false);
  return config;
});

client.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    const apiError = convertToApiError(error);
    const sentAuthorization = error.config?.headers.Authorization;
    const usedCurrentToken =
      sentAuthorization && sentAuthorization === getAuthHeaders().Authorization;
    if (apiError.code === 'signed_out' && usedCurrentToken) await handleRevokedToken();
    throw apiError;
  },
);
