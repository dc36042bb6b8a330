import { createLocalUri } from '../support/deviceMocks';
import { shareAsync } from 'expo-sharing';
import { shareStoredFile } from '../../src/device/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function getSharedName(fileName) {
  await shareStoredFile(createLocalUri(), fileName);
  const [uri] = shareAsync.mock.lastCall;
  return decodeURIComponent(uri.split('/').pop());
}

test('replaces the characters that a file URI cannot hold', async () => {
  expect(await getSharedName('Mock [JEE] 1/2 ranks.csv')).toBe('Mock -JEE- 1-2 ranks.csv');
});

test('shortens a long Hindi name to 255 bytes, and keeps its extension', async () => {
  const name = await getSharedName(`${'भ'.repeat(150)}.csv`);

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^भ+\.csv$/);
});
