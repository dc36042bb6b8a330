import { jest } from '@jest/globals';
import { UplinkLimiter } from '../../media/worker/uplinkLimiter.js';

const PACKET_BYTES = 1000;
let elapsedMs, limiter, limitsKbit;

function readLimitKbit(packet) {
  const exponent = packet[17] >> 2;
  const mantissa = packet.readUInt32BE(16) & 0x3ffff;
  return (mantissa * 2 ** exponent) / 1000;
}

function receiveVideo({ seconds = 1, kbitPerSecond, lostCount = 0 }) {
  const packetCount = (kbitPerSecond * 1000) / 8 / PACKET_BYTES;
  for (let second = 0; second < seconds; second++) {
    for (let index = 0; index < packetCount; index++) {
      limiter.recordPacket(PACKET_BYTES, index === 0 ? lostCount : 0);
    }
    elapsedMs += 1000;
    limiter.sendFeedback();
  }
}

beforeEach(() => {
  elapsedMs = 0;
  limitsKbit = [];
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  limiter = new UplinkLimiter([
    { ssrc: 1, send: (packet) => limitsKbit.push(readLimitKbit(packet)) },
  ]);
});
afterEach(() => jest.restoreAllMocks());

test('random loss of 6% sets no limit', () => {
  receiveVideo({ seconds: 10, kbitPerSecond: 640, lostCount: 5 });
  expect(limitsKbit).toEqual([]);
});

test('congestion limits the video to 80% of what arrived', () => {
  receiveVideo({ kbitPerSecond: 320, lostCount: 20 });
  expect(limitsKbit).toEqual([256]);
});

test('a short outage does not lower the estimated capacity', () => {
  receiveVideo({ kbitPerSecond: 640 });
  receiveVideo({ seconds: 2, kbitPerSecond: 0 });
  receiveVideo({ kbitPerSecond: 80, lostCount: 200 });
  expect(limitsKbit).toEqual([512]);
});

test('the limit stays below the capacity for 20 s', () => {
  receiveVideo({ kbitPerSecond: 320, lostCount: 20 });
  receiveVideo({ seconds: 20, kbitPerSecond: 256 });
  expect(limitsKbit.at(-1)).toBeLessThan(320);
});

test('the lowest limit allows full quality after 70 s', () => {
  receiveVideo({ kbitPerSecond: 8, lostCount: 20 });
  receiveVideo({ seconds: 70, kbitPerSecond: 160 });
  expect(limitsKbit.at(-1)).toBeGreaterThan(810);
});
