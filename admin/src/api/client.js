import { convertToApiError } from '@frontbench/rules/apiErrors';
import axios from 'axios';
import { saveAs } from 'file-saver';
import { endSession, useSessionStore } from './sessionStore';

const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 180_000;

/** Calls resolve to the response body and reject with an ApiError. */
export const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

client.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState();
  if (token) config.headers.setAuthorization(`Bearer ${token}`);
  return config;
});

client.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    // A failed download delivers its JSON error body as a Blob.
    const body = error.response?.data;
    if (body instanceof Blob && body.type.startsWith('application/json')) {
      error.response.data = JSON.parse(await body.text());
    }
    const apiError = convertToApiError(error);
    if (apiError.code === 'signed_out') endSession();
    throw apiError;
  },
);

export function uploadFile(path, file) {
  return client.postForm(path, { file }, { timeout: TRANSFER_TIMEOUT_MS });
}

export async function downloadFile(path, params, fileName) {
  const options = { params, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS };
  saveAs(await client.get(path, options), fileName);
}
