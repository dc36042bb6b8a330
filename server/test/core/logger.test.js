import { createLogger } from '../../logger.js';

test('a logged error holds no e-mail address or phone number', () => {
  const lines = [];
  const logger = createLogger({ LOG_LEVEL: 'info' }, { write: (line) => lines.push(line) });
  const error = new Error('Rejected <asha@example.org> and +919876543210');
  error.detail = 'Key (email)=(asha@example.org) already exists.';

  logger.error({ error }, 'request failed');

  expect(lines[0]).toContain('Rejected');
  expect(lines[0]).not.toMatch(/asha|9876543210/);
});
