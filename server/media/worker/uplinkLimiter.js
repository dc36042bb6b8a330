import { getTimeMs } from './mediaClock.js';
import { createBitRateLimit } from './rtcp.js';

const SAMPLE_INTERVAL_MS = 1000;
// Random loss stays below this ratio, and the overflow of a link's queue exceeds it.
const CONGESTED_LOSS_RATIO = 0.12;
const MIN_LOST_PACKETS = 5;
// The capacity is the best of several samples, so that a short outage does not lower it.
const CAPACITY_SAMPLE_COUNT = 5;
const CAPACITY_SHARE = 0.8;
const DOUBLING_TIME_MS = 40_000;
const MIN_BITS_PER_SECOND = 150_000;
const MAX_BITS_PER_SECOND = 2_000_000;

const createSample = () => ({
  startTimeMs: getTimeMs(),
  byteCount: 0,
  packetCount: 0,
  lostCount: 0,
});

function isCongested({ packetCount, lostCount }) {
  const lossRatio = lostCount / (packetCount + lostCount);
  return lostCount >= MIN_LOST_PACKETS && lossRatio > CONGESTED_LOSS_RATIO;
}

/**
 * Limits a publisher's video after congestion. Without a limit, Chromium doubles its bit rate within
 * seconds, overflows a slow uplink again, and freezes the picture of every viewer.
 */
export class UplinkLimiter {
  #videoTracks;
  #sample = createSample();
  #recentBitRates = [];
  #lastCongestion = null;

  constructor(videoTracks) {
    this.#videoTracks = videoTracks;
  }

  /** `gapSize` is the number of packets that were lost just before this video packet. */
  recordPacket(byteCount, gapSize) {
    this.#sample.byteCount += byteCount;
    this.#sample.packetCount++;
    this.#sample.lostCount += gapSize;
  }

  sendFeedback() {
    if (getTimeMs() - this.#sample.startTimeMs < SAMPLE_INTERVAL_MS) return;
    this.#finishSample();
    if (!this.#lastCongestion) return;
    const ssrcs = this.#videoTracks.map((track) => track.ssrc);
    this.#videoTracks[0].send(createBitRateLimit(ssrcs, this.#calculateLimit()));
  }

  #finishSample() {
    const sample = this.#sample;
    const timeMs = getTimeMs();
    const bitsPerSecond = (8000 * sample.byteCount) / (timeMs - sample.startTimeMs);
    this.#recentBitRates = [...this.#recentBitRates, bitsPerSecond].slice(-CAPACITY_SAMPLE_COUNT);
    if (isCongested(sample)) {
      this.#lastCongestion = { timeMs, capacity: Math.max(...this.#recentBitRates) };
    }
    this.#sample = createSample();
  }

  /** Cubic growth stays near the known capacity at first, and then finds a larger one quickly. */
  #calculateLimit() {
    const { timeMs, capacity } = this.#lastCongestion;
    const initialLimit = Math.max(capacity * CAPACITY_SHARE, MIN_BITS_PER_SECOND);
    const growthFactor = 1 + ((getTimeMs() - timeMs) / DOUBLING_TIME_MS) ** 3;
    return Math.min(initialLimit * growthFactor, MAX_BITS_PER_SECOND);
  }
}
