import { requestTicket, roomParameters } from './roomParameters.js';

const REQUEST_TIMEOUT_MS = 12_000;
const FINAL_ERROR_CODES = ['forbidden', 'not_found', 'class_ended', 'replaced', 'invalid_input'];
// Lets the server tell this page's reconnection from another window of the same device.
const pageId = Math.random().toString(36).slice(2);

async function sendRequest(method, path, contentType, body) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(`../../sessions/${roomParameters.sessionId}/media/${path}`, {
    method,
    headers: { Authorization: `Bearer ${roomParameters.ticket}`, 'Content-Type': contentType },
    body,
    signal: controller.signal,
  });
  if (response.ok) return response.text();
  if (response.status === 401) requestTicket();
  const { code, message } = await response.json();
  throw Object.assign(new Error(message), { code, isFinal: FINAL_ERROR_CODES.includes(code) });
}

/** Resolves to the SDP answer. An error with `isFinal` is a refusal that a retry cannot change. */
export function sendOffer(role, sdp, options) {
  const query = new URLSearchParams({ pageId, ...options });
  return sendRequest('POST', `${role}?${query}`, 'application/sdp', sdp);
}

export function sendQuality(quality) {
  return sendRequest('PATCH', 'viewer', 'application/json', JSON.stringify({ quality }));
}
