import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../services/accounts/hashing.js';
import { createUser } from '../support/factories.js';

export const TEST_PASSWORD = 'correct horse battery';

let phoneCount = 0;

export const generatePhone = () => `+9198${String(phoneCount++).padStart(8, '0')}`;
export const generateEmail = () => `${randomUUID()}@test.example`;

/** The code in the newest mail or SMS to `address`, or undefined if it holds none. */
export function readLatestCode(server, address) {
  const message = server.inbox.messages.find(({ to }) => to === address);
  return message.text.match(/\b\d{6}\b/)?.[0];
}

export async function createUserWithPassword(server, role, overrides) {
  return createUser(server, role, {
    passwordHash: await hashPassword(TEST_PASSWORD),
    ...overrides,
  });
}

export function logIn(server, email, password = TEST_PASSWORD) {
  return server.api.post('/auth/login').send({ email, password });
}
