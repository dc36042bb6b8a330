import { NetworkPathMonitor } from '../../pages/room/networkPathMonitor.js';

test.each([
  ['packets stop, then the candidate changes', [10, 20, 20, 20], 'aaab', true],
  ['packets stop and the candidate changes in one interval', [10, 20, 25, 25], 'aabb', true],
  ['packets stop on the same candidate', [10, 20, 20, 20], 'aaaa', false],
  ['packets stop after the new candidate has carried some', [10, 20, 30, 30], 'abbb', false],
  ['the candidate changes before any packet', [0, 0, 0, 0], 'aabb', false],
])('%s', (_description, packetCounts, candidateIds, expectedIsPathLost) => {
  const monitor = new NetworkPathMonitor();

  for (const [index, packetCount] of packetCounts.entries()) {
    monitor.addSample({ packetCount, localCandidateId: candidateIds[index] });
  }

  expect(monitor.isPathLost).toBe(expectedIsPathLost);
});
