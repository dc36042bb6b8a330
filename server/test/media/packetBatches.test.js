import { jest } from '@jest/globals';
import fc from 'fast-check';
import { decodeBatch, encodeBatch, PacketBatcher } from '../../media/worker/packetBatches.js';

const MACOS_MAX_DATAGRAM_BYTES = 9216;
const packetsArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: 8, max: 4096 }), fc.nat(255))
    .map(([size, byte]) => Buffer.alloc(size, byte)),
);

function collectBatches(packets) {
  const batches = [];
  const batcher = new PacketBatcher((batch) => batches.push(batch));
  for (const packet of packets) batcher.addPacket(packet);
  batcher.flush();
  return batches;
}

afterEach(() => jest.useRealTimers());

test('packets survive batching and encoding, in order', () => {
  fc.assert(
    fc.property(packetsArbitrary, (packets) => {
      const decodedPackets = collectBatches(packets).map(encodeBatch).flatMap(decodeBatch);
      const toHex = (packet) => packet.toString('hex');
      expect(decodedPackets.map(toHex)).toEqual(packets.map(toHex));
    }),
  );
});

test('every batch fits one UDP datagram', () => {
  fc.assert(
    fc.property(packetsArbitrary, (packets) => {
      const sizes = collectBatches(packets).map((batch) => encodeBatch(batch).length);
      expect(Math.max(...sizes)).toBeLessThanOrEqual(MACOS_MAX_DATAGRAM_BYTES);
    }),
  );
});

test('a batch that is not flushed is emitted after 45 ms', () => {
  jest.useFakeTimers();
  const onBatch = jest.fn();
  const packet = Buffer.alloc(20);
  new PacketBatcher(onBatch).addPacket(packet);
  jest.advanceTimersByTime(45);
  expect(onBatch.mock.calls).toEqual([[[packet]]]);
});
