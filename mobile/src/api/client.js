import { convertToApiError } from '@frontbench/rules/apiErrors';
import axios from 'axios';
import { handleRevokedToken, useAuthStore } from '../stores/authStore';

const REQUEST_TIMEOUT_MS = 20_000;

/** Calls resolve to the response body. */
export const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // A path can come from a link, and the bearer token must never reach another host.
  allowAbsoluteUrls: false,
});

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
